import { mixed, string, type StringSchema } from 'yup';

import { parseEmailInput } from '@/domain/email';
import type { Region } from '@/domain/regions';
import { REGIONS } from '@/shared/generated/reference';
import { countCodePoints } from '@/shared/utils/text';

export const emailSchema = string()
  .transform((text: string) => parseEmailInput(text)?.address ?? '')
  .required('Enter a valid email address.');

export const regionSchema = mixed<Region>()
  .oneOf(Object.keys(REGIONS) as Region[])
  .nullable();

export function createTextSchema(maxLength: number): StringSchema {
  return string().test(
    'max-code-points',
    `Use ${maxLength} characters or fewer.`,
    (text) => countCodePoints(text ?? '') <= maxLength,
  );
}
