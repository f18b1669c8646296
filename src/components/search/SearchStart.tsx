import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { HorizontalScroller } from '@/components/ui/HorizontalScroller';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useIsOffline } from '@/core/connectivity';
import { showToast } from '@/core/toast';
import { useRecentQueries } from '@/domains/search/recentQueries';

import { OfflineSearch } from './OfflineSearch';

const SUGGESTION_KEYS = ['interview', 'entrySheet', 'aptitudeTest', 'internship'] as const;

/** What the search screen shows while its field is empty. */
export function SearchStart({ onSelect }: { onSelect(query: string): void }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { queries, replaceQueries } = useRecentQueries();

  function clearQueries() {
    replaceQueries([]);
    showToast(t('search.recent.cleared'), {
      label: t('common.undo'),
      onPress: () => replaceQueries(queries),
    });
  }

  if (isOffline) return <OfflineSearch />;
  return (
    <>
      <SectionLabel title={t('search.suggestions.title')} />
      <HorizontalScroller>
        {SUGGESTION_KEYS.map((key) => t(`search.suggestions.${key}`)).map((query) => (
          <Chip key={query} role="button" label={query} onPress={() => onSelect(query)} />
        ))}
      </HorizontalScroller>
      {queries.length === 0 ? (
        <EmptyState
          icon={Search}
          title={t('search.start.title')}
          message={t('search.start.message')}
        />
      ) : (
        <>
          <SectionLabel title={t('search.recent.title')} />
          <RowGroup>
            {queries.map((query) => (
              <ListRow
                key={query}
                leading={<Icon icon={Clock} color="mutedText" />}
                title={query}
                onPress={() => onSelect(query)}
              />
            ))}
            <Button variant="link" label={t('search.recent.clear')} onPress={clearQueries} />
          </RowGroup>
        </>
      )}
    </>
  );
}
