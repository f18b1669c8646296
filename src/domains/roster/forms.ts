import { z } from 'zod';

import { FIELD_LIMITS } from '@/core/api/generated/fieldLimits';
import { createTextSchema } from '@/core/forms/fieldSchemas';

export const announcementSchema = z.object({
  message: createTextSchema(FIELD_LIMITS.AnnouncementCreate.message),
});

export const cancellationSchema = z.object({
  reason: createTextSchema(FIELD_LIMITS.ReservationUpdate.reason),
});
