import { useLocalSearchParams } from 'expo-router';

import { ArticleDetail } from '@/components/articles/ArticleDetail';
import { FallbackScreen } from '@/components/shell/FallbackScreen';
import { useArticle } from '@/domains/articles/queries';

export default function ArticleScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useArticle(id);
  if (query.data) return <ArticleDetail article={query.data} updatedAt={query.dataUpdatedAt} />;
  return <FallbackScreen query={query} shape="article" />;
}
