import { Dimensions, Platform } from 'react-native';
import type { DeviceType } from '../../types/api';

/** Android's own threshold for a tablet layout, in density-independent pixels. */
const MIN_TABLET_WIDTH = 600;

export function readNativeDeviceType(): DeviceType {
  if (Platform.OS === 'ios') {
    return Platform.isPad ? 'ipad' : 'iphone';
  }
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= MIN_TABLET_WIDTH
    ? 'android_tablet'
    : 'android_phone';
}
