import { t } from 'i18next';
import { z } from 'zod';

import { FIELD_LIMITS } from '@/core/api/generated/fieldLimits';
import { createTextSchema } from '@/core/forms/fieldSchemas';
import { identitySchema } from '@/domains/profile/form';

const limits = FIELD_LIMITS.ReservationCreate;
const phonePattern = new RegExp(limits.contactPhone.pattern);
// Japanese keyboards produce these in place of a hyphen, and NFKC leaves them unchanged.
const HYPHEN_VARIANT = /[‐-―−ー]/g;

export const reservationFormSchema = identitySchema.extend({
  contactPhone: z
    .string()
    .overwrite((phone) => phone.normalize('NFKC').replace(HYPHEN_VARIANT, '-').trim())
    .refine((phone) => phone === '' || phonePattern.test(phone), {
      error: () => t('reservations.contactPhoneFormat'),
    }),
  note: createTextSchema(limits.note),
});

export type ReservationValues = z.infer<typeof reservationFormSchema>;
