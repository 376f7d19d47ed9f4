import '@testing-library/react-native/dont-cleanup-after-each';
import { act, cleanupAsync, configure } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

type ModuleFunctions = Record<string, (...args: unknown[]) => unknown>;

function disableStackTraces(moduleName: string, functionName: string) {
  const functions = jest.requireActual<ModuleFunctions>(moduleName);
  const actualFunction = functions[functionName];
  functions[functionName] = (...args) => {
    const { stackTraceLimit } = Error;
    Error.stackTraceLimit = 0;
    try {
      return actualFunction(...args);
    } finally {
      Error.stackTraceLimit = stackTraceLimit;
    }
  };
}

// React captures a stack trace for each element, which is slow, and which Jest never prints.
disableStackTraces('react', 'createElement');
disableStackTraces('react/jsx-runtime', 'jsx');
disableStackTraces('react/jsx-runtime', 'jsxs');

// React reads this clock for each component, and the preset's mock function records every call.
performance.now = Date.now;

// Each export of react-native is a getter that calls `require`, which is slow in Jest, so its result is cached.
jest.mock('react-native', () => {
  const cache: Record<string | symbol, unknown> = Object.create(null);
  return new Proxy(jest.requireActual('react-native'), {
    get: (actualModule, name) => (cache[name] ??= actualModule[name]),
  });
});

// An animation would update components after the test has ended.
AccessibilityInfo.isReduceMotionEnabled = async () => true;

// The default of 1 s is too short on a loaded machine.
configure({ asyncUtilTimeout: 15_000 });

declare const IS_REACT_ACT_ENVIRONMENT: boolean;

// The store batches its notifications into animation frames. During `waitFor` or
// a user event, `act` renders a frame's updates at once. Inside an asynchronous
// `act`, a second one would end that scope early. The preset's version also calls
// `jest.now()`, which fails the run after the test file has ended.
globalThis.requestAnimationFrame = callback => {
  const runFrame = () => callback(Date.now());
  return Number(
    setTimeout(
      () => (IS_REACT_ACT_ENVIRONMENT ? runFrame() : act(runFrame)),
      0,
    ),
  );
};

// The library's own cleanup yields to the event loop before it unmounts, so an
// upload or download that ends then would update a component outside `act`.
afterEach(cleanupAsync);
