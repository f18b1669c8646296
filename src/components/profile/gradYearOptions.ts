import type { TFunction } from 'i18next';

import type { Option } from '@/components/ui/OptionSheet';
import { listGradYears } from '@/domains/profile/gradYear';

export function listGradYearOptions(t: TFunction, now: number): Option<number>[] {
  return listGradYears(now).map((year) => ({
    value: year,
    label: t('profile.gradYearOption', { year }),
  }));
}
