import { bytesToHex } from '@noble/hashes/utils.js';
import 'react-native-get-random-values';
import type { Services } from '../services';

/** Installed by react-native-get-random-values; Hermes has no Web Crypto API. */
declare const crypto: { getRandomValues(array: Uint8Array): Uint8Array };

export const nativeRandom: Services['random'] = {
  getRandomBytes: byteCount =>
    crypto.getRandomValues(new Uint8Array(byteCount)),
};

/** Returns 128 random bits as 32 hexadecimal digits. */
export function createRandomHex(): string {
  return bytesToHex(nativeRandom.getRandomBytes(16));
}
