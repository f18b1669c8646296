import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportReview } from '@/components/reviews/ReportReview';
import { FallbackScreen } from '@/components/shell/FallbackScreen';
import { UnavailableScreen } from '@/components/shell/UnavailableScreen';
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
  if (query.isFetching || query.error) return <FallbackScreen query={query} shape="detail" />;
  return <UnavailableScreen reason={t('reports.review.leftQueue')} />;
}
