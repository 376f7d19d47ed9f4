import { trigger } from 'react-native-haptic-feedback';
import type { Services } from '../services';

const libraryTypeByFeedback = {
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
} as const;

export const nativeHaptics: Services['haptics'] = {
  triggerFeedback: feedback => trigger(libraryTypeByFeedback[feedback]),
};
