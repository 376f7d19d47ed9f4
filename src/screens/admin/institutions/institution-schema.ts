import type { InstitutionCategory } from '../../../types/api';
import {
  createLineSchema,
  emailSchema,
  nameSchema,
} from '../../../utils/schemas';

import { z } from 'zod/v3';

export const MAX_REFERENCE_LABEL_LENGTH = 40;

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
});

export type InstitutionValues = z.infer<typeof institutionSchema>;
