import { AccessibilityInfo } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { nativeSplashScreen } from './native-splash-screen';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

test.each([
  [false, true],
  [true, false],
])(
  'with reduce motion %p, hides with fade %p',
  async (isReduceMotionEnabled, fade) => {
    jest
      .spyOn(AccessibilityInfo, 'isReduceMotionEnabled')
      .mockResolvedValueOnce(isReduceMotionEnabled);
    await nativeSplashScreen.hideSplashScreen();
    expect(BootSplash.hide).toHaveBeenLastCalledWith({ fade });
  },
);
