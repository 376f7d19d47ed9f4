import { act, configure } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

// React records a stack trace for each element, and Jest raises this limit to 100.
Error.stackTraceLimit = 10;

// An animation would update components after the test has ended.
AccessibilityInfo.isReduceMotionEnabled = async () => true;

// The default of 1 s is too short on a loaded machine.
configure({ asyncUtilTimeout: 15_000 });

// The store batches its notifications into animation frames, which can fire
// between a test's steps, so they run in `act`. The preset's version also calls
// `jest.now()`, which fails the run after the test file has ended.
globalThis.requestAnimationFrame = callback =>
  Number(setTimeout(() => act(() => callback(Date.now())), 0));
