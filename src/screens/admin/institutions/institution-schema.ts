import { z } from 'zod/v3';
import type { InstitutionCategory } from '../../../types/api';
import {
  createLineSchema,
  emailSchema,
  findFieldError,
  nameSchema,
} from '../../../utils/schemas';
import { foldCase, normalizeName } from '../../../utils/text';

export const MAX_REFERENCE_LABEL_LENGTH = 40;
export const MAX_KEYWORD_COUNT = 10;
export const MAX_KEYWORD_LENGTH = 40;

/** Splits `text` at commas, semicolons and line breaks. Drops blanks and repeats, as the server does. */
export function parseKeywords(text: string): string[] {
  const keywords = text
    .split(/[,;\n]/)
    .map(normalizeName)
    .filter(Boolean);
  const keys = keywords.map(foldCase);
  return keywords.filter((_, index) => keys.indexOf(keys[index]) === index);
}

export const formatKeywords = (keywords: string[] = []) => keywords.join(', ');

const keywordSchema = createLineSchema(1, MAX_KEYWORD_LENGTH);

const keywordsSchema = z.string().transform((text, context) => {
  const keywords = parseKeywords(text);
  const code =
    keywords.length > MAX_KEYWORD_COUNT
      ? 'too_many'
      : keywords
          .map(keyword => findFieldError(keywordSchema, keyword))
          .find(Boolean);
  if (code) {
    context.addIssue({ code: 'custom', message: code });
  }
  return formatKeywords(keywords);
});

export const institutionCategories = [
  'bank',
  'insurer',
  'employer',
  'government',
  'utility',
  'school',
  'other',
] as const satisfies InstitutionCategory[];

export const institutionSchema = z.object({
  name: nameSchema,
  category: z.enum(institutionCategories, { message: 'required' }),
  email: emailSchema,
  referenceLabel: createLineSchema(0, MAX_REFERENCE_LABEL_LENGTH),
  keywords: keywordsSchema,
});

export type InstitutionValues = z.infer<typeof institutionSchema>;
