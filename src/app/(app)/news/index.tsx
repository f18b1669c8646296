import { router } from 'expo-router';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useTranslation } from 'react-i18next';

import { ArticleRow } from '@/components/articles/ArticleRow';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { NextPageSpinner } from '@/components/ui/NextPageSpinner';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SectionList } from '@/components/ui/SectionList';
import { TopBar } from '@/components/ui/TopBar';
import { formatDate } from '@/core/dates';
import { groupIntoSections } from '@/core/sections';
import { withoutRefusedData } from '@/core/sync/queryState';
import { useArticles } from '@/domains/articles/queries';

export default function NewsScreen() {
  const { t } = useTranslation();
  const query = useArticles();
  const articles = withoutRefusedData(query).data;

  return (
    <Screen>
      <TopBar title={t('articles.title')} />
      <SectionList
        data={groupIntoSections(articles ?? [], (article) =>
          formatDate(article.publishedAt, 'month'),
        )}
        getRowKey={(article) => article.id}
        renderHeader={({ key }) => <SectionLabel title={key} />}
        renderRow={(article) => <ArticleRow article={article} />}
        onEndReached={query.loadNextPage}
        ListHeaderComponent={<OfflineBanner updatedAt={query.dataUpdatedAt} />}
        ListEmptyComponent={
          articles ? (
            <EmptyState
              icon={Newspaper}
              title={t('articles.empty.title')}
              message={t('articles.empty.message')}
              action={{ label: t('common.website.open'), onPress: () => router.push('/website') }}
            />
          ) : (
            <QueryFallback query={query} shape="cards" />
          )
        }
        ListFooterComponent={<NextPageSpinner isVisible={query.isFetchingNextPage} />}
      />
    </Screen>
  );
}
