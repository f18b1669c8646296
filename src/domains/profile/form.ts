import { t } from 'i18next';
import { z } from 'zod';

import { FIELD_LIMITS } from '@/core/api/generated/fieldLimits';
import { createTextSchema } from '@/core/forms/fieldSchemas';
import { normalizeIdentifier } from '@/core/text';
import { hasConsoleAccess, type User } from '@/domains/session/store';

const limits = FIELD_LIMITS.UserUpdate;

export const SELECTABLE_ROLES = ['student', 'offer_holder'] as const;

/** The fields that identify a user to a host. Staff and advisors have only a name. */
export const identitySchema = z.object({
  displayName: createTextSchema(limits.displayName),
  studentNo: z
    .string()
    .overwrite(normalizeIdentifier)
    .regex(new RegExp(limits.studentNo.pattern), { error: () => t('profile.studentNoFormat') })
    .optional(),
  faculty: createTextSchema(limits.faculty).optional(),
});

export const profileFormSchema = identitySchema.extend({
  gradYear: z
    .number()
    .nullable()
    .refine((year) => year !== null, { error: () => t('profile.gradYearRequired') })
    .optional(),
  role: z.enum(SELECTABLE_ROLES).optional(),
});

export type IdentityValues = z.infer<typeof identitySchema>;
export type ProfileValues = z.input<typeof profileFormSchema>;

export function getIdentityValues(user: User): IdentityValues {
  const displayName = user.displayName ?? '';
  if (hasConsoleAccess(user.role)) return { displayName };
  return { displayName, studentNo: user.studentNo ?? '', faculty: user.faculty ?? '' };
}

export function getProfileValues(user: User): ProfileValues {
  if (user.role === 'staff' || user.role === 'advisor') return getIdentityValues(user);
  return { ...getIdentityValues(user), gradYear: user.gradYear, role: user.role };
}
