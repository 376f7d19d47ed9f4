import { AccessibilityInfo } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { SplashScreenService } from './types';

export const nativeSplashScreen: SplashScreenService = {
  async hideSplashScreen() {
    const isReduceMotionEnabled =
      await AccessibilityInfo.isReduceMotionEnabled();
    await BootSplash.hide({ fade: !isReduceMotionEnabled });
  },
};
