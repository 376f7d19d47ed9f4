import { trigger } from 'react-native-haptic-feedback';
import type { HapticService } from './types';

const libraryTypeByFeedback = {
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
} as const;

export const nativeHaptics: HapticService = {
  triggerFeedback: feedback => trigger(libraryTypeByFeedback[feedback]),
};
