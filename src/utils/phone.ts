import { convertDigitsToAscii } from './text';

const SEPARATOR = /[\p{White_Space}\p{Pd}\p{Bidi_Control}\u2212.()[\]]/gu;
const PHONE_NUMBER = /^\+?\d{7,15}$/;

/** Removes separators and bidirectional marks, and converts digits and the plus sign to ASCII. */
export function normalizePhone(input: string): string {
  return convertDigitsToAscii(input.normalize('NFKC')).replace(SEPARATOR, '');
}

export function isValidPhone(normalizedPhone: string): boolean {
  return PHONE_NUMBER.test(normalizedPhone);
}
