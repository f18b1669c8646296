import { createEmptyContent, getEditableContent, reportFormSchema } from '@/domains/reports/form';
import type { ReportContent } from '@/domains/reports/types';
import { buildOwnReport, buildStep } from '@testing/reportFactories';

function listInvalidPaths(status: 'draft' | 'submitted', overrides: Partial<ReportContent>) {
  const values = { ...getEditableContent(buildOwnReport()), ...overrides, status };
  return reportFormSchema.safeParse(values).error?.issues.map(({ path }) => path.join('.')) ?? [];
}

function buildSteps(...dates: string[]) {
  return dates.map((date) => buildStep({ date }));
}

test('a draft may be empty', () => {
  expect(listInvalidPaths('draft', createEmptyContent(null))).toEqual([]);
});

test('a submission needs every field', () => {
  expect(listInvalidPaths('submitted', createEmptyContent(null))).toEqual([
    'industry',
    'companyCategory',
    'gradYear',
    'steps.0.date',
    'steps.0.place',
    'steps.0.action',
    'message',
  ]);
});

test('a step that precedes the previous one is invalid at its date', () => {
  const steps = buildSteps('2025-04-09', '2025-04-08', '2025-05-01');

  expect(listInvalidPaths('submitted', { steps })).toEqual(['steps.1.date']);
});

test('steps may share a date', () => {
  const steps = buildSteps('2025-04-09', '2025-04-09');

  expect(listInvalidPaths('submitted', { steps })).toEqual([]);
});

test.each([
  [49, ['message']],
  [50, []],
  [2000, []],
  [2001, ['message']],
])('a message of %i astral characters has the invalid paths %j', (length, expectedPaths) => {
  expect(listInvalidPaths('submitted', { message: '𠮷'.repeat(length) })).toEqual(expectedPaths);
});

test.each(['draft', 'submitted'] as const)('status=%s refuses a year out of range', (status) => {
  const gradYear = new Date().getUTCFullYear() - 11;

  expect(listInvalidPaths(status, { gradYear })).toEqual(['gradYear']);
});
