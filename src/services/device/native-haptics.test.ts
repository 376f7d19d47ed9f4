import { trigger } from 'react-native-haptic-feedback';
import { nativeHaptics } from './native-haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test("triggers feedback with the library's defaults, which obey the system settings", () => {
  nativeHaptics.triggerFeedback('success');
  expect(trigger).toHaveBeenCalledWith('notificationSuccess');
});
