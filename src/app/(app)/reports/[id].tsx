import { useLocalSearchParams } from 'expo-router';

import { ReportView } from '@/components/reports/ReportView';
import { FallbackScreen } from '@/components/shell/FallbackScreen';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { useReport } from '@/domains/reports/queries';

export default function ReportScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useReport(id);
  if (!query.data) return <FallbackScreen query={query} shape="detail" />;
  return (
    <DetailScreen>
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
      <ReportView report={query.data} />
    </DetailScreen>
  );
}
