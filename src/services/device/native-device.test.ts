import { Dimensions } from 'react-native';
import { setPlatform } from '../../../test/native/platform';
import { readNativeDeviceType } from './native-device';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 390, 844, 'iphone'],
  ['android', 915, 412, 'android_phone'],
  ['android', 800, 1280, 'android_tablet'],
] as const)('reads %s at %d x %d as %s', (platform, width, height, type) => {
  setPlatform(platform);
  jest
    .spyOn(Dimensions, 'get')
    .mockReturnValue({ width, height, scale: 2, fontScale: 1 });
  expect(readNativeDeviceType()).toBe(type);
});
