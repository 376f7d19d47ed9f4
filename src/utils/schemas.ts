// Metro does not tree-shake, and this entry point adds a fraction of the bytecode of zod's others.
import { z } from 'zod/v3';
import type { FieldErrorCode } from '../types/api';
import { isValidEmail, normalizeEmail } from './email';
import { isValidPhone, normalizePhone } from './phone';
import {
  countCodePoints,
  hasControlCharacter,
  normalizeLine,
  normalizeName,
  normalizeParagraphs,
} from './text';

export const MAX_LINE_LENGTH = 120;
export const MAX_MESSAGE_LENGTH = 1000;
export const MIN_ADMIN_NOTE_LENGTH = 10;
export const MAX_CUSTOMER_REFERENCE_LENGTH = 64;

type FieldSchema = z.ZodType<string, z.ZodTypeDef, string>;
type Rule = [code: FieldErrorCode, isValid: (text: string) => boolean];

const requiredRule: Rule = ['required', text => text !== ''];

/** The schema outputs normalized text. Its one issue has the code of the first failed rule as its message. */
function createFieldSchema(
  normalize: (text: string) => string,
  rules: Rule[],
): FieldSchema {
  return z.string().transform((input, context) => {
    const text = normalize(input);
    const [code] = rules.find(([, isValid]) => !isValid(text)) ?? [];
    if (code) {
      context.addIssue({ code: 'custom', message: code });
    }
    return text;
  });
}

function createTextSchema(
  normalize: (text: string) => string,
  minLength: number,
  maxLength: number,
) {
  return createFieldSchema(normalize, [
    ['invalid_characters', text => !hasControlCharacter(text)],
    ['required', text => minLength === 0 || text !== ''],
    ['too_short', text => countCodePoints(text) >= minLength],
    ['too_long', text => countCodePoints(text) <= maxLength],
  ]);
}

/** The lengths are inclusive counts of code points. A `minLength` of 0 makes the text optional. */
export function createLineSchema(minLength: number, maxLength: number) {
  return createTextSchema(normalizeLine, minLength, maxLength);
}

const requiredLineSchema = createLineSchema(1, MAX_LINE_LENGTH);
const optionalLineSchema = createLineSchema(0, MAX_LINE_LENGTH);

export const nameSchema = createTextSchema(normalizeName, 1, MAX_LINE_LENGTH);

export const emailSchema = createFieldSchema(normalizeEmail, [
  requiredRule,
  ['invalid', isValidEmail],
]);

export const phoneSchema = createFieldSchema(normalizePhone, [
  requiredRule,
  ['invalid', isValidPhone],
]);

export const profileSchema = z.object({
  fullName: nameSchema,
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

export const adminNoteSchema = createTextSchema(
  normalizeParagraphs,
  MIN_ADMIN_NOTE_LENGTH,
  MAX_MESSAGE_LENGTH,
);

/** `countries` holds the codes of the server's address formats. */
export function createAddressSchema(countries: readonly string[]) {
  return z.object({
    country: createFieldSchema(
      country => country.trim().toUpperCase(),
      [requiredRule, ['invalid', country => countries.includes(country)]],
    ),
    line1: requiredLineSchema,
    line2: optionalLineSchema,
    city: requiredLineSchema,
    region: optionalLineSchema,
    postalCode: requiredLineSchema,
  });
}

/** Returns the code with which `schema` rejects `text`, or undefined if it accepts it. */
export function findFieldError(
  schema: FieldSchema,
  text: string,
): FieldErrorCode | undefined {
  const message = schema.safeParse(text).error?.issues[0]?.message;
  return message as FieldErrorCode | undefined;
}
