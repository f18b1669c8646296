import { t } from 'i18next';
import moment from 'moment';

import { joinDetails } from '@/core/text';

import type { Report, ReportContent } from './types';

/** "IT · Large systems integrator" */
export function formatReportTitle({ industry, companyCategory }: ReportContent): string {
  const title = joinDetails(industry && t(`reports.industries.${industry}`), companyCategory);
  return title || t('reports.untitled');
}

/** "Class of 2026 · 9 steps over 8 months" */
export function formatReportSummary({ gradYear, steps }: Report): string {
  const stepCount = t('reports.stepCount', { count: steps.length });
  const monthCount = Math.round(moment(steps.at(-1)?.date).diff(steps[0]?.date, 'months', true));
  return joinDetails(
    t('profile.gradYearOption', { year: gradYear }),
    monthCount > 0 ? t('reports.stepsOverMonths', { stepCount, count: monthCount }) : stepCount,
  );
}
