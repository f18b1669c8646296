import { t } from 'i18next';
import { z } from 'zod';

import { FIELD_LIMITS } from '@/core/api/generated/fieldLimits';
import { rebaseEdits } from '@/core/edits';
import { createTextSchema } from '@/core/forms/fieldSchemas';
import { normalizeText } from '@/core/text';
import { listGradYears } from '@/domains/profile/gradYear';

import { EMPTY_STEP, listOutOfOrderIndexes } from './steps';
import type { Industry, OwnReport, ReportContent, ReportStep } from './types';

const { ReportDraft, DraftStep, ReportSubmission, SubmissionStep, ReportRejection } = FIELD_LIMITS;

const stepShapeSchema = z.object({
  kind: z.custom<ReportStep['kind']>(),
  date: z.string().nullable(),
  place: z.string(),
  action: z.string(),
});

/** The shape of `ReportContent` without any limit, so it accepts any typed value. */
export const contentShapeSchema = z.object({
  industry: z.custom<Industry>().nullable(),
  companyCategory: z.string(),
  gradYear: z.number().nullable(),
  steps: z.array(stepShapeSchema),
  message: z.string(),
});

const gradYearSchema = contentShapeSchema.shape.gradYear.refine(
  (year) => year === null || listGradYears(Date.now()).includes(year),
  { error: () => t('reports.writer.gradYearOutOfRange') },
);

const draftSchema = contentShapeSchema.extend({
  status: z.literal('draft'),
  companyCategory: createTextSchema(ReportDraft.companyCategory),
  gradYear: gradYearSchema,
  steps: z.array(
    stepShapeSchema.extend({
      place: createTextSchema(DraftStep.place),
      action: createTextSchema(DraftStep.action),
    }),
  ),
  message: createTextSchema(ReportDraft.message),
});

const submissionStepSchema = stepShapeSchema.extend({
  date: stepShapeSchema.shape.date.refine((date) => date !== null, {
    error: () => t('reports.writer.dateRequired'),
  }),
  place: createTextSchema(SubmissionStep.place),
  action: createTextSchema(SubmissionStep.action),
});

const submissionSchema = z.object({
  status: z.literal('submitted'),
  industry: contentShapeSchema.shape.industry.refine((industry) => industry !== null, {
    error: () => t('reports.writer.industryRequired'),
  }),
  companyCategory: createTextSchema(ReportSubmission.companyCategory),
  gradYear: gradYearSchema.refine((year) => year !== null, {
    error: () => t('profile.gradYearRequired'),
  }),
  steps: z.array(submissionStepSchema).superRefine((steps, context) => {
    for (const index of listOutOfOrderIndexes(steps)) {
      const message = t('reports.errors.date_out_of_order');
      context.addIssue({ code: 'custom', path: [index, 'date'], message });
    }
  }),
  message: createTextSchema(ReportSubmission.message),
});

/** `status` selects the rules: a draft may be incomplete. The editor bounds the step count. */
export const reportFormSchema = z.discriminatedUnion('status', [draftSchema, submissionSchema]);

export const rejectionFormSchema = z.object({ reason: createTextSchema(ReportRejection.reason) });

export type ReportFormValues = z.input<typeof reportFormSchema>;
export type ReportBody = z.output<typeof reportFormSchema>;

export function createEmptyContent(gradYear: number | null): ReportContent {
  return { industry: null, companyCategory: '', gradYear, steps: [EMPTY_STEP], message: '' };
}

export function getEditableContent(report: OwnReport): ReportContent {
  const steps = report.steps.length > 0 ? report.steps : [EMPTY_STEP];
  return contentShapeSchema.parse({ ...report, steps });
}

function serializeContent(content: ReportContent): string {
  // Parsing drops other keys and fixes the order of the rest.
  return JSON.stringify(contentShapeSchema.parse(content), (_key, value: unknown) =>
    typeof value === 'string' ? normalizeText(value) : value,
  );
}

/** Compares the text as the server stores it. */
export function hasSameContent(left: ReportContent, right: ReportContent): boolean {
  return serializeContent(left) === serializeContent(right);
}

/** `rebaseEdits` for the content of `values`; their status stays. */
export function rebaseContent<Values extends ReportContent>(
  values: Values,
  base: ReportContent,
  latest: ReportContent,
): Values {
  return { ...values, ...rebaseEdits(contentShapeSchema.parse(values), base, latest) };
}
