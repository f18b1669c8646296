import { useLocalSearchParams } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportReview } from '@/components/reviews/ReportReview';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { goBack } from '@/core/navigation';
import { useReviewQueue } from '@/domains/reports/review';

export default function ReviewScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useReviewQueue();
  const latestReport = query.data?.find((report) => report.id === id);
  // Held in state, so that a refetch never replaces the text under the reviewer.
  const [openedReport, setOpenedReport] = useState(latestReport);
  if (!openedReport && latestReport) setOpenedReport(latestReport);

  if (openedReport) {
    return (
      <ReportReview
        report={openedReport}
        latestReport={latestReport}
        onShowLatest={() => setOpenedReport(latestReport)}
      />
    );
  }
  return (
    <DetailScreen>
      {query.isFetching || query.error ? (
        <QueryFallback query={query} shape="detail" />
      ) : (
        <EmptyState
          icon={CheckCheck}
          tone="neutral"
          title={t('reports.review.leftQueue')}
          action={{ label: t('common.back'), onPress: goBack }}
        />
      )}
    </DetailScreen>
  );
}
