import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FallbackScreen } from '@/components/shell/FallbackScreen';
import { useLastDefined } from '@/core/useLastDefined';
import { useOwnReport } from '@/domains/reports/ownReports';
import type { OwnReport } from '@/domains/reports/types';

/** Loads the report named by the route's `id`, showing the loading and error screens meanwhile. */
export function OwnReportLoader({ children }: { children(report: OwnReport): ReactNode }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOwnReport(id);
  // An open editor keeps its text if the report is deleted on another device.
  const report = useLastDefined(query.data);
  if (report) return children(report);
  return <FallbackScreen query={query} shape="detail" />;
}
