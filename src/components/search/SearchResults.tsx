import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useIsOffline } from '@/core/connectivity';
import { parseTerms } from '@/domains/search/folding';
import { useSearch } from '@/domains/search/queries';

import { OfflineSearch } from './OfflineSearch';
import { ResultSection } from './ResultSection';
import { buildResultGroups } from './resultGroups';

interface SearchResultsProps {
  query: string;
  /** Receives the query whose result the user opened. */
  onOpen(query: string): void;
  onClear(): void;
}

export function SearchResults({ query, onOpen, onClear }: SearchResultsProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const search = useSearch(query);
  const response = search.data;
  const groups = useMemo(() => (response ? buildResultGroups(response.results) : []), [response]);
  const terms = useMemo(() => parseTerms(response?.query ?? ''), [response]);

  if (isOffline && groups.length === 0) return <OfflineSearch />;
  if (!response) return <QueryFallback query={search} shape="list" />;
  if (groups.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('search.noMatch.title', { query: response.query })}
        message={t('search.noMatch.message')}
        action={{ label: t('search.noMatch.action'), onPress: onClear }}
      />
    );
  }
  return (
    <>
      <OfflineBanner message={t('search.offline.title')} />
      {groups.map((group) => (
        <ResultSection
          key={`${response.query}:${group.name}`}
          group={group}
          terms={terms}
          isCollapsible={groups.length > 1}
          onOpen={() => onOpen(response.query)}
        />
      ))}
    </>
  );
}
