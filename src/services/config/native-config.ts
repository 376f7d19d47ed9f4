import Config from 'react-native-config';
import type { AppConfig } from './types';

const API_URL_PATTERN = /^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/;

/** Reads the values that the native build took from `.env.debug` or `.env.release`. */
export function readNativeConfig(isDebugBuild: boolean): AppConfig {
  const apiUrl = Config.API_URL ?? '';
  if (!API_URL_PATTERN.test(apiUrl)) {
    throw new Error(`API_URL must be an HTTP or HTTPS URL, got "${apiUrl}"`);
  }
  if (!isDebugBuild && !apiUrl.startsWith('https://')) {
    throw new Error(
      `API_URL must use HTTPS in a release build, got "${apiUrl}"`,
    );
  }
  return { apiUrl: apiUrl.replace(/\/+$/, '') };
}
