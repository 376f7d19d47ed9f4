import { normalizeNumericText } from './text';

const SEPARATOR = /[\p{White_Space}.()[\]-]/gu;
const PHONE_NUMBER = /^\+?\d{7,15}$/;

/** Removes separators and format characters, and converts digits and the plus sign to ASCII. */
export function normalizePhone(input: string): string {
  return normalizeNumericText(input).replace(SEPARATOR, '');
}

export function isValidPhone(normalizedPhone: string): boolean {
  return PHONE_NUMBER.test(normalizedPhone);
}
