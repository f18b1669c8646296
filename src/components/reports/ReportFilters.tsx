import { useTranslation } from 'react-i18next';

import { listGradYearOptions } from '@/components/profile/gradYearOptions';
import { HorizontalScroller } from '@/components/ui/HorizontalScroller';
import { SelectChip } from '@/components/ui/SelectChip';
import { useNow } from '@/core/clock';
import type { ReportFilter } from '@/domains/reports/filter';

import { listIndustryOptions } from './industryOptions';

interface ReportFiltersProps {
  filter: ReportFilter;
  onChange(filter: ReportFilter): void;
}

export function ReportFilters({ filter, onChange }: ReportFiltersProps) {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <HorizontalScroller>
      <SelectChip
        title={t('reports.industry')}
        allLabel={t('reports.filters.allIndustries')}
        options={listIndustryOptions(t)}
        value={filter.industry}
        onChange={(industry) => onChange({ ...filter, industry })}
      />
      <SelectChip
        title={t('profile.gradYear')}
        allLabel={t('reports.filters.allYears')}
        options={listGradYearOptions(t, now)}
        value={filter.gradYear}
        onChange={(gradYear) => onChange({ ...filter, gradYear })}
      />
    </HorizontalScroller>
  );
}
