import type { Schemas } from '@/core/api/types';
import { queryClient } from '@/core/sync/queryClient';
import { type ItemDetail, useItemDetail } from '@/core/sync/useItemDetail';
import { type PagedList, usePagedList } from '@/core/sync/usePagedList';

export type Article = Schemas['ArticleRead'];

const LIST_QUERY_KEY = ['articles', 'list'];

function getDetailQueryKey(articleId: string): string[] {
  return ['articles', 'detail', articleId];
}

/** Newest first. */
export function useArticles(): PagedList<Article> {
  return usePagedList({ queryKey: LIST_QUERY_KEY, path: '/articles' });
}

export function useArticle(articleId: string): ItemDetail<Article> {
  return useItemDetail({
    id: articleId,
    queryKey: getDetailQueryKey(articleId),
    path: `/articles/${articleId}`,
    listsQueryKey: LIST_QUERY_KEY,
  });
}

export function cacheArticle(article: Article): void {
  queryClient.setQueryData(getDetailQueryKey(article.id), article);
}
