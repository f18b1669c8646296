import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FeedList } from '@/components/feeds/FeedList';
import { KeepEventSheet } from '@/components/feeds/KeepEventSheet';
import { MissingEventRow } from '@/components/feeds/MissingEventRow';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { CancelEventSheet } from '@/components/staffEvents/CancelEventSheet';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SectionList } from '@/components/ui/SectionList';
import { TopBar } from '@/components/ui/TopBar';
import type { Schemas } from '@/core/api/types';
import { groupIntoSections } from '@/core/sections';
import type { CampusEvent } from '@/domains/events/types';
import { decideMissingEvent, useFeedOverview } from '@/domains/feeds/queries';

interface Selection {
  event: CampusEvent;
  /** Chooses the open sheet; null once it has closed. */
  decision: Schemas['Decision'] | null;
}

export default function FeedsScreen() {
  const { t } = useTranslation();
  const query = useFeedOverview();
  const overview = query.data;
  // Held here, so that a sheet outlives its row when someone else decides first.
  const [selection, setSelection] = useState<Selection | null>(null);
  const closeSheet = () => setSelection((current) => current && { ...current, decision: null });

  return (
    <Screen>
      <TopBar title={t('staff.feeds.title')} />
      <SectionList
        data={groupIntoSections(overview?.missingEvents ?? [], () =>
          t('staff.feeds.missing.title'),
        )}
        getRowKey={(event) => event.id}
        renderHeader={({ key, rowCount }) => (
          <SectionLabel title={key} detail={t('staff.home.eventCount', { count: rowCount })} />
        )}
        renderRow={(event) => (
          <MissingEventRow
            event={event}
            onSelect={(decision) => setSelection({ event, decision })}
          />
        )}
        ListHeaderComponent={<OfflineBanner updatedAt={query.dataUpdatedAt} />}
        ListFooterComponent={
          overview ? (
            <FeedList feeds={overview.feeds} />
          ) : (
            <QueryFallback query={query} shape="cards" />
          )
        }
      />
      {selection?.decision === 'keep' && (
        <KeepEventSheet event={selection.event} onClose={closeSheet} />
      )}
      {selection && (
        <CancelEventSheet
          key={selection.event.id}
          isOpen={selection.decision === 'cancel'}
          event={selection.event}
          onConfirm={(cancelReason) =>
            decideMissingEvent(selection.event.id, { decision: 'cancel', cancelReason })
          }
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
