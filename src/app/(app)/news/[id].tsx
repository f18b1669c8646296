import { useLocalSearchParams } from 'expo-router';

import { ArticleDetail } from '@/components/articles/ArticleDetail';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useArticle } from '@/domains/articles/queries';

export default function ArticleScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useArticle(id);
  if (query.data) return <ArticleDetail article={query.data} updatedAt={query.dataUpdatedAt} />;
  return (
    <DetailScreen>
      <QueryFallback query={query} shape="detail" />
    </DetailScreen>
  );
}
