import { EMPTY_STEP, listOutOfOrderIndexes, sortStepsByDate } from '@/domains/reports/steps';

function buildSteps(...dates: (string | null)[]) {
  return dates.map((date, index) => ({ ...EMPTY_STEP, date, action: String(index) }));
}

test('the order check compares across a step without a date', () => {
  expect(listOutOfOrderIndexes(buildSteps('2025-05-01', null, '2025-04-01'))).toEqual([2]);
});

test('sorting is stable and puts steps without a date last', () => {
  const steps = buildSteps(null, '2025-05-01', '2024-12-31', '2025-05-01');

  expect(sortStepsByDate(steps).map((step) => step.action)).toEqual(['2', '1', '3', '0']);
});
