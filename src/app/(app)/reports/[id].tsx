import { useLocalSearchParams } from 'expo-router';

import { ReportView } from '@/components/reports/ReportView';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useReport } from '@/domains/reports/queries';

export default function ReportScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useReport(id);
  return (
    <DetailScreen>
      {query.data ? (
        <>
          <OfflineBanner updatedAt={query.dataUpdatedAt} />
          <ReportView report={query.data} />
        </>
      ) : (
        <QueryFallback query={query} shape="detail" />
      )}
    </DetailScreen>
  );
}
