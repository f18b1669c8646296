/** Converts the server's day offsets into the positions and text of the chart. */
import { t } from 'i18next';
import moment, { type Moment } from 'moment';

import type { Schemas } from '@/core/api/types';
import { formatDate } from '@/core/dates';

import type { ReportTimeline } from './types';

type StepQuartiles = Schemas['StepQuartiles'];

const MAX_TICK_COUNT = 4;
// Offsets are relative to graduation, so any year gives the month names.
const REFERENCE_YEAR = 2003;

/** Each position is a fraction of the axis, from 0 to 1. */
export interface TimelineLayout {
  bars: { kind: StepQuartiles['kind']; start: number; median: number; end: number }[];
  ticks: { label: string; position: number }[];
  /** Below 0 or above 1 when today is outside the axis; null without a graduation year. */
  readerPosition: number | null;
}

function getDateAtOffset({ graduationMonth }: ReportTimeline, dayOffset: number): Moment {
  return moment({ year: REFERENCE_YEAR, month: graduationMonth - 1 }).add(dayOffset, 'days');
}

/** Earliest first. "Other" mixes unrelated steps, so its median means nothing. */
export function listChartedSteps(timeline: ReportTimeline): StepQuartiles[] {
  return timeline.items
    .filter((step) => step.kind !== 'other')
    .sort((left, right) => left.median - right.median);
}

/** The axis spans whole months. `timeline` must have at least one charted step. */
export function computeTimelineLayout(timeline: ReportTimeline): TimelineLayout {
  const steps = listChartedSteps(timeline);
  const firstOffset = Math.min(...steps.map((step) => step.lowerQuartile));
  const lastOffset = Math.max(...steps.map((step) => step.upperQuartile));
  const axisStart = getDateAtOffset(timeline, firstOffset).startOf('month');
  const axisEnd = getDateAtOffset(timeline, lastOffset).startOf('month').add(1, 'month');
  const monthCount = axisEnd.diff(axisStart, 'months');
  const monthsPerTick = Math.ceil(monthCount / MAX_TICK_COUNT);

  function getPosition(dayOffset: number): number {
    return getDateAtOffset(timeline, dayOffset).diff(axisStart) / axisEnd.diff(axisStart);
  }

  return {
    bars: steps.map((step) => ({
      kind: step.kind,
      start: getPosition(step.lowerQuartile),
      median: getPosition(step.median),
      end: getPosition(step.upperQuartile),
    })),
    ticks: Array.from({ length: Math.ceil(monthCount / monthsPerTick) }, (_, tickIndex) => {
      const monthIndex = tickIndex * monthsPerTick;
      return {
        label: formatDate(axisStart.clone().add(monthIndex, 'months'), 'shortMonth'),
        position: (monthIndex + 0.5) / monthCount,
      };
    }),
    readerPosition:
      timeline.readerDayOffset === null ? null : getPosition(timeline.readerDayOffset),
  };
}

/** "Aug, 19 months before graduation" */
export function formatDayOffset(timeline: ReportTimeline, dayOffset: number): string {
  const month = getDateAtOffset(timeline, dayOffset).startOf('month');
  const monthCount = month.diff(getDateAtOffset(timeline, 0), 'months');
  const params = { month: formatDate(month, 'shortMonth'), count: Math.abs(monthCount) };
  if (monthCount === 0) return t('reports.chart.atGraduation', params);
  return t(`reports.chart.${monthCount < 0 ? 'beforeGraduation' : 'afterGraduation'}`, params);
}

/** "Middle half: Jul to Sep" */
export function formatQuartileRange(timeline: ReportTimeline, step: StepQuartiles): string {
  const start = getDateAtOffset(timeline, step.lowerQuartile);
  const end = getDateAtOffset(timeline, step.upperQuartile);
  return t(`reports.chart.${start.isSame(end, 'month') ? 'rangeInMonth' : 'range'}`, {
    start: formatDate(start, 'shortMonth'),
    end: formatDate(end, 'shortMonth'),
  });
}
