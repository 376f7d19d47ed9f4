import { bytesToHex } from '@noble/hashes/utils.js';

/** Returns a version 4 UUID (RFC 9562). Hermes has no `crypto.randomUUID`. */
export function createUuid(random: {
  getRandomBytes(byteCount: number): Uint8Array;
}): string {
  const hex = bytesToHex(random.getRandomBytes(16));
  const variant = '89ab'.charAt(parseInt(hex.charAt(16), 16) % 4);
  return [
    hex.slice(0, 8),
    hex.slice(8, 12),
    `4${hex.slice(13, 16)}`,
    `${variant}${hex.slice(17, 20)}`,
    hex.slice(20),
  ].join('-');
}
