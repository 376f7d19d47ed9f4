import { configure } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

// An animation would update components after the test has ended.
AccessibilityInfo.isReduceMotionEnabled = async () => true;

// The default of 1 s is too short on a loaded machine.
configure({ asyncUtilTimeout: 15_000 });

// The preset's version calls `jest.now()`, which fails the run when a store's
// batched notification fires after its test file has ended.
globalThis.requestAnimationFrame = callback =>
  Number(setTimeout(() => callback(Date.now()), 0));
