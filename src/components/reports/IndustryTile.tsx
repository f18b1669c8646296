import { IconTile } from '@/components/ui/IconTile';
import type { Industry } from '@/domains/reports/types';

import { INDUSTRY_STYLES } from './industryStyles';

export function IndustryTile({ industry }: { industry: Industry | null }) {
  return <IconTile {...INDUSTRY_STYLES[industry ?? 'other']} />;
}
