import type { Industry, Report } from './types';

export interface ReportFilter {
  industry: Industry | null;
  gradYear: number | null;
}

export const EMPTY_FILTER: ReportFilter = { industry: null, gradYear: null };

export function isFilterActive({ industry, gradYear }: ReportFilter): boolean {
  return industry !== null || gradYear !== null;
}

export function matchesFilter(report: Report, { industry, gradYear }: ReportFilter): boolean {
  return (
    (industry === null || report.industry === industry) &&
    (gradYear === null || report.gradYear === gradYear)
  );
}
