import { trigger } from 'react-native-haptic-feedback';
import type { HapticService } from './types';

const LIBRARY_TYPE_BY_FEEDBACK = {
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
} as const;

export const nativeHaptics: HapticService = {
  triggerFeedback: feedback => trigger(LIBRARY_TYPE_BY_FEEDBACK[feedback]),
};
