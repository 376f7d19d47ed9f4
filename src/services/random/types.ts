export interface RandomService {
  /** Returns bytes from a cryptographically secure generator. */
  getRandomBytes(byteCount: number): Uint8Array;
}
