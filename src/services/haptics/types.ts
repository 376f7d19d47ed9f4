export type HapticFeedback = 'selection' | 'success' | 'warning' | 'error';

export interface HapticService {
  /** Does nothing when the user has turned haptics off in the system settings. */
  triggerFeedback(feedback: HapticFeedback): void;
}
