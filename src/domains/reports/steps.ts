import type { ReportStep } from './types';

export const EMPTY_STEP: ReportStep = { kind: 'other', date: null, place: '', action: '' };

/** The date of the nearest dated step before `index`. */
export function findPreviousDate(steps: ReportStep[], index: number): string | null {
  const previousDates = steps.slice(0, index).flatMap((step) => step.date ?? []);
  return previousDates.at(-1) ?? null;
}

/** Equal dates are in order, and steps without a date are skipped. */
export function listOutOfOrderIndexes(steps: ReportStep[]): number[] {
  return steps.flatMap(({ date }, index) => {
    const previousDate = findPreviousDate(steps, index);
    return date && previousDate && date < previousDate ? [index] : [];
  });
}

/** Steps of one date keep their order, and steps without a date go last. */
export function sortStepsByDate(steps: ReportStep[]): ReportStep[] {
  const dates = [...new Set(steps.flatMap((step) => step.date ?? []))].sort();
  return [...dates, null].flatMap((date) => steps.filter((step) => step.date === date));
}
