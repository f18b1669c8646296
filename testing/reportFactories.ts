import { randomUUID } from 'node:crypto';

import type { OwnReport, QueuedReport, Report, ReportTimeline } from '@/domains/reports/types';

import { getFutureInstant } from './factories';

export function buildStep(overrides: Partial<Report['steps'][number]> = {}) {
  return {
    order: 0,
    kind: 'interview' as const,
    date: '2025-04-09',
    place: 'Online',
    action: 'First interview',
    ...overrides,
  };
}

export function buildReport(overrides: Partial<Report> = {}): Report {
  return {
    id: randomUUID(),
    status: 'published',
    industry: 'it',
    companyCategory: 'Web start-up',
    gradYear: new Date().getFullYear(),
    message: 'Say the conclusion first, then one example. Start before you feel ready.',
    steps: [buildStep()],
    publishedAt: getFutureInstant(0),
    ...overrides,
  };
}

/** A complete draft. */
export function buildOwnReport(overrides: Partial<OwnReport> = {}): OwnReport {
  return {
    ...buildReport({ status: 'draft', publishedAt: null }),
    rejectReason: null,
    submittedAt: null,
    updatedAt: getFutureInstant(0),
    ...overrides,
  };
}

export function buildQueuedReport(overrides: Partial<QueuedReport> = {}): QueuedReport {
  return {
    ...buildReport({ status: 'submitted', publishedAt: null }),
    version: 1,
    submittedAt: getFutureInstant(0),
    rejectReason: null,
    ...overrides,
  };
}

/** Graduation is in March; internships centre on August and offers on May of the next year. */
export function buildTimeline(overrides: Partial<ReportTimeline> = {}): ReportTimeline {
  return {
    reportCount: 8,
    minWriterCount: 5,
    graduationMonth: 3,
    readerDayOffset: -415,
    items: [
      { kind: 'offer', writerCount: 8, lowerQuartile: -322, median: -294, upperQuartile: -259 },
      {
        kind: 'internship',
        writerCount: 6,
        lowerQuartile: -595,
        median: -560,
        upperQuartile: -532,
      },
    ],
    ...overrides,
  };
}
