import { z } from 'zod';

import { FIELD_LIMITS } from '@/core/api/generated/fieldLimits';
import { createTextSchema } from '@/core/forms/fieldSchemas';

export const CANCEL_REASON_LIMITS = FIELD_LIMITS.DecisionCreate.cancelReason;

export const cancellationFormSchema = z.object({
  cancelReason: createTextSchema(CANCEL_REASON_LIMITS),
});
