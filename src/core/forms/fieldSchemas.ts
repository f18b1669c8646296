/** zod schemas for form fields. Limits come from FIELD_LIMITS, generated from the server's. */
import { t } from 'i18next';
import { z } from 'zod';

import { countCharacters, normalizeText } from '@/core/text';

interface TextLimits {
  minLength?: number;
  maxLength: number;
}

function findLengthError(text: string, { minLength = 0, maxLength }: TextLimits): string | null {
  const length = countCharacters(text);
  if (length > maxLength) return t('common.validation.tooLong', { maxLength });
  if (length >= minLength) return null;
  return minLength === 1
    ? t('common.validation.required')
    : t('common.validation.tooShort', { minLength });
}

export function createTextSchema(limits: TextLimits): z.ZodString {
  return z
    .string()
    .overwrite(normalizeText)
    .superRefine((text, context) => {
      const message = findLengthError(text, limits);
      if (message) context.addIssue({ code: 'custom', message });
    });
}
