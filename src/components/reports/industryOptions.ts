import type { TFunction } from 'i18next';

import type { Option } from '@/components/ui/OptionSheet';
import type { Industry } from '@/domains/reports/types';

import { INDUSTRIES, INDUSTRY_STYLES } from './industryStyles';

export function listIndustryOptions(t: TFunction): Option<Industry>[] {
  return INDUSTRIES.map((value) => ({
    value,
    label: t(`reports.industries.${value}`),
    icon: INDUSTRY_STYLES[value].icon,
  }));
}
