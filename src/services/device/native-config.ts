import Config from 'react-native-config';
import type { Services } from '../services';

const ORIGIN_PATTERN = /^https?:\/\/[^\s/?#@]+$/;

/** Reads the values that the native build took from `.env.debug` or `.env.release`. */
export function readNativeConfig(isDebugBuild: boolean): Services['config'] {
  // The web view reports URLs in this form, and sign-in compares them with `apiUrl`.
  const apiUrl = (Config.API_URL ?? '')
    .toLowerCase()
    .replace(/\/$/, '')
    .replace(/^(https:.*):443$/, '$1');
  if (!ORIGIN_PATTERN.test(apiUrl)) {
    throw new Error(
      `API_URL must be an HTTP or HTTPS URL without a path, got "${apiUrl}"`,
    );
  }
  if (!isDebugBuild && !apiUrl.startsWith('https://')) {
    throw new Error(
      `API_URL must use HTTPS in a release build, got "${apiUrl}"`,
    );
  }
  return { apiUrl };
}
