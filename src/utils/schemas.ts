import * as z from 'zod/mini';
import type { FieldErrorCode } from '../types/api';
import type { CalendarDateRange } from './calendar-date';
import { isValidEmail, normalizeEmail } from './email';
import { isValidPhone, normalizePhone } from './phone';
import {
  countCodePoints,
  hasControlCharacter,
  normalizeLine,
  normalizeParagraphs,
} from './text';

// Each schema outputs normalized text, and the message of each issue is a FieldErrorCode.

export const MAX_LINE_LENGTH = 120;
export const MAX_MESSAGE_LENGTH = 1000;
export const MIN_REJECT_NOTE_LENGTH = 10;
export const MAX_CUSTOMER_REFERENCE_LENGTH = 64;

function createCheck(code: FieldErrorCode, isValid: (text: string) => boolean) {
  return z.refine<string>(isValid, { error: code, abort: true });
}

const requiredCheck = createCheck('required', text => text !== '');

function createTextSchema(
  normalize: (text: string) => string,
  minLength: number,
  maxLength: number,
) {
  return z.string().check(
    z.overwrite(normalize),
    createCheck('invalid_characters', text => !hasControlCharacter(text)),
    createCheck('required', text => minLength === 0 || text !== ''),
    createCheck('too_short', text => countCodePoints(text) >= minLength),
    createCheck('too_long', text => countCodePoints(text) <= maxLength),
  );
}

/** The lengths are inclusive counts of code points. A `minLength` of 0 makes the text optional. */
export function createLineSchema(minLength: number, maxLength: number) {
  return createTextSchema(normalizeLine, minLength, maxLength);
}

const requiredLineSchema = createLineSchema(1, MAX_LINE_LENGTH);
const optionalLineSchema = createLineSchema(0, MAX_LINE_LENGTH);

export const emailSchema = z
  .string()
  .check(
    z.overwrite(normalizeEmail),
    requiredCheck,
    createCheck('invalid', isValidEmail),
  );

export const phoneSchema = z
  .string()
  .check(
    z.overwrite(normalizePhone),
    requiredCheck,
    createCheck('invalid', isValidPhone),
  );

export const profileSchema = z.object({
  fullName: requiredLineSchema,
  phone: phoneSchema,
});

export const customerReferenceSchema = createLineSchema(
  0,
  MAX_CUSTOMER_REFERENCE_LENGTH,
);

export const userMessageSchema = createTextSchema(
  normalizeParagraphs,
  0,
  MAX_MESSAGE_LENGTH,
);

export const rejectNoteSchema = createTextSchema(
  normalizeParagraphs,
  MIN_REJECT_NOTE_LENGTH,
  MAX_MESSAGE_LENGTH,
);

/** `countries` holds the codes of the server's address formats. */
export function createAddressSchema(countries: readonly string[]) {
  return z.object({
    country: z.string().check(
      z.overwrite(country => country.trim().toUpperCase()),
      requiredCheck,
      createCheck('invalid', country => countries.includes(country)),
    ),
    line1: requiredLineSchema,
    line2: optionalLineSchema,
    city: requiredLineSchema,
    region: optionalLineSchema,
    postalCode: requiredLineSchema,
  });
}

export function createEffectiveDateSchema(range: CalendarDateRange) {
  return z.string().check(
    requiredCheck,
    createCheck('too_early', date => date >= range.earliest),
    createCheck('too_late', date => date <= range.latest),
  );
}

/** Returns the code with which `schema` refuses `text`, or undefined if it accepts it. */
export function findFieldError(
  schema: z.ZodMiniString<string>,
  text: string,
): FieldErrorCode | undefined {
  const message = schema.safeParse(text).error?.issues[0]?.message;
  return message as FieldErrorCode | undefined;
}
