import { groupIntoSections, type SectionItem } from '@/core/sections';
import type { Role } from '@/domains/session/store';

import type { OwnReport, ReportStatus } from './types';

// What needs the writer's action comes first.
const STATUS_ORDER: ReportStatus[] = ['rejected', 'draft', 'submitted', 'published'];

export function canWriteReports(role: Role): boolean {
  return role === 'offer_holder';
}

/** A report in any other status must be withdrawn before it can change. */
export function isEditable({ status }: OwnReport): boolean {
  return status === 'draft' || status === 'rejected';
}

export function groupReportsByStatus(reports: OwnReport[]): SectionItem<ReportStatus, OwnReport>[] {
  const orderedReports = STATUS_ORDER.flatMap((status) =>
    reports.filter((report) => report.status === status),
  );
  return groupIntoSections(orderedReports, (report) => report.status);
}
