import { Platform } from 'react-native';

/** Overrides `Platform.OS` until `jest.restoreAllMocks` runs. */
export function setPlatform(platform: 'ios' | 'android'): void {
  jest.replaceProperty(Platform, 'OS', platform);
}

/** Returns a rejection in the shape that a native module produces. */
export function createNativeError(code: string): Error {
  return Object.assign(new Error(code), { code });
}
