import {
  computeTimelineLayout,
  formatDayOffset,
  listChartedSteps,
} from '@/domains/reports/timeline';
import { buildTimeline } from '@testing/reportFactories';

test('steps are charted in order of their medians, without "other"', () => {
  const { items } = buildTimeline();
  const timeline = buildTimeline({ items: [...items, { ...items[0], kind: 'other' }] });

  expect(listChartedSteps(timeline).map((step) => step.kind)).toEqual(['internship', 'offer']);
});

test('a year from July to June has a tick every quarter', () => {
  const { ticks } = computeTimelineLayout(buildTimeline());

  expect(ticks.map((tick) => tick.label)).toEqual(['Jul', 'Oct', 'Jan', 'Apr']);
});

test('the first day of January is the middle of an axis from July to June', () => {
  const { readerPosition } = computeTimelineLayout(buildTimeline({ readerDayOffset: -424 }));

  expect(readerPosition).toBeCloseTo(0.5, 1);
});

test('a reader who is earlier than every step is before the axis', () => {
  const { readerPosition } = computeTimelineLayout(buildTimeline({ readerDayOffset: -1000 }));

  expect(readerPosition).toBeLessThan(0);
});

test.each([
  [3, -560, 'Aug, 19 months before graduation'],
  [3, -1, 'Feb, 1 month before graduation'],
  [3, 14, 'Mar, the month of graduation'],
  [3, 70, 'May, 2 months after graduation'],
  [9, -14, 'Aug, 1 month before graduation'],
])('graduationMonth=%i and dayOffset=%i read "%s"', (graduationMonth, dayOffset, expectedText) => {
  expect(formatDayOffset(buildTimeline({ graduationMonth }), dayOffset)).toBe(expectedText);
});
