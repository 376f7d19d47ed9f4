import { configure } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

// An animation would update components after the test has ended.
AccessibilityInfo.isReduceMotionEnabled = async () => true;

// The default of 1 s is too short on a loaded machine.
configure({ asyncUtilTimeout: 15_000 });
