import { AccessibilityInfo } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { Services } from '../services';

export const nativeSplashScreen: Services['splashScreen'] = {
  async hideSplashScreen() {
    const isReduceMotionEnabled =
      await AccessibilityInfo.isReduceMotionEnabled();
    await BootSplash.hide({ fade: !isReduceMotionEnabled });
  },
};
