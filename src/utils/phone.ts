import { normalizeNumericText } from './text';

const SEPARATOR = /[\p{White_Space}.-]/gu;
const BRACKET = /[()[\]]/g;
/** The start of "+44(0)20" or "0044(020)". */
const TRUNK_PREFIX = /^\(?(\+|00)(\d{1,3})\)?[([]0/;
/** The countries, such as Italy, whose leading 0 is also dialled from abroad. */
const LEADING_ZERO_COUNTRY_CODES = ['39', '225', '229', '241', '242', '378'];
/** A slash after an area code. A later first slash separates two numbers. */
const AREA_CODE_SLASH = /^((\+|00)\d{1,3})?\d{1,6}\//;
const PHONE_NUMBER = /^\+?\d{7,15}$/;

/**
 * Removes separators, format characters and a bracketed trunk prefix after the country code,
 * and converts digits and the plus sign to ASCII.
 */
export function normalizePhone(input: string): string {
  const phone = normalizeNumericText(input)
    .replace(SEPARATOR, '')
    .replace(TRUNK_PREFIX, (match, prefix: string, countryCode: string) =>
      LEADING_ZERO_COUNTRY_CODES.includes(countryCode)
        ? match
        : prefix + countryCode,
    )
    .replace(BRACKET, '');
  return AREA_CODE_SLASH.test(phone) ? phone.replaceAll('/', '') : phone;
}

export function isValidPhone(normalizedPhone: string): boolean {
  return PHONE_NUMBER.test(normalizedPhone);
}
