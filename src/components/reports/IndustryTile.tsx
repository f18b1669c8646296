import { INDUSTRY_STYLES } from './industryStyles';

import { IconTile } from '@/components/ui/IconTile';
import type { Industry } from '@/domains/reports/types';

export function IndustryTile({ industry }: { industry: Industry | null }) {
  return <IconTile {...INDUSTRY_STYLES[industry ?? 'other']} />;
}
