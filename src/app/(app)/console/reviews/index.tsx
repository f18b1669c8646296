import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';

import { ReviewRow } from '@/components/reviews/ReviewRow';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SectionList } from '@/components/ui/SectionList';
import { TopBar } from '@/components/ui/TopBar';
import { useNow } from '@/core/clock';
import { groupIntoSections } from '@/core/sections';
import { useReviewQueue } from '@/domains/reports/review';

export default function ReviewQueueScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const query = useReviewQueue();
  return (
    <Screen>
      <TopBar title={t('reports.review.queue')} />
      <SectionList
        data={groupIntoSections(query.data ?? [], () => t('reports.review.oldestFirst'))}
        getRowKey={(report) => report.id}
        renderHeader={({ key, rowCount }) => (
          <SectionLabel title={key} detail={t('reports.reportCount', { count: rowCount })} />
        )}
        renderRow={(report) => <ReviewRow report={report} now={now} />}
        ListHeaderComponent={<OfflineBanner updatedAt={query.dataUpdatedAt} />}
        ListEmptyComponent={
          query.data ? (
            <EmptyState
              icon={CheckCheck}
              tone="green"
              title={t('reports.review.empty.title')}
              message={t('reports.review.empty.message')}
            />
          ) : (
            <QueryFallback query={query} shape="list" />
          )
        }
      />
    </Screen>
  );
}
