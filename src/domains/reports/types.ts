import type { Schemas } from '@/core/api/types';

export type Industry = Schemas['Industry'];
export type Report = Schemas['ReportRead'];
export type ReportStatus = Schemas['ReportStatus'];
export type OwnReport = Schemas['OwnReportRead'];
export type QueuedReport = Schemas['ReportReviewRead'];
export type ReportTimeline = Schemas['ReportTimeline'];

/** `date` is "YYYY-MM-DD", and null only in a draft. */
export type ReportStep = Omit<Schemas['OwnReportStepRead'], 'order'>;

/** What a writer enters; the nullable fields are null only in a draft. */
export interface ReportContent {
  industry: Industry | null;
  companyCategory: string;
  gradYear: number | null;
  steps: ReportStep[];
  message: string;
}
