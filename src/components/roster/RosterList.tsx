import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { Box } from '@/components/ui/Box';
import { SearchInput } from '@/components/ui/SearchInput';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SectionList } from '@/components/ui/SectionList';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useNow } from '@/core/clock';
import { groupIntoSections, type SectionHeader, type SectionItem } from '@/core/sections';
import { useIsCompact } from '@/core/theme';
import { useAttendance, usePendingAttendance } from '@/domains/roster/attendance';
import {
  canMarkRemainingNoShow,
  filterByGroup,
  getGroup,
  type Roster,
  ROSTER_GROUPS,
  type RosterEntry,
  type RosterGroup,
  searchEntries,
} from '@/domains/roster/entries';
import { spacing } from '@/tokens';

import { EntrySheet } from './EntrySheet';
import { NoEntries } from './NoEntries';
import { RemainingNoShowButton } from './RemainingNoShowButton';
import { RosterRow } from './RosterRow';
import { RosterSummary } from './RosterSummary';
import { UnsavedMarksBanner } from './UnsavedMarksBanner';

/** Shows one group, or the matches of a search in every group, directly under the search field. */
export function RosterList({ roster }: { roster: Roster }) {
  const { t } = useTranslation();
  const now = useNow();
  const isCompact = useIsCompact();
  const { event } = roster;
  const entries = usePendingAttendance(roster.entries);
  const { markAttendance, unsavedEntries, retryUnsavedChanges } = useAttendance(roster.entries);
  const listRef = useRef<FlashListRef<SectionItem<RosterGroup, RosterEntry>>>(null);
  const [searchText, setSearchText] = useState('');
  const [group, setGroup] = useState<RosterGroup>('confirmed');
  const [selectedEntryId, setSelectedEntryId] = useState<string | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const isSearching = searchText.trim() !== '';
  const rows = isSearching ? searchEntries(entries, searchText) : filterByGroup(entries, group);
  const selectedEntry = entries.find((entry) => entry.id === selectedEntryId);
  const emptyScope = event.status === 'draft' ? 'draft' : group;
  // On a narrow screen every count takes a second line, since some would wrap anyway.
  const countSeparator = isCompact ? '\n' : ' ';
  const groupOptions = ROSTER_GROUPS.map((value) => ({
    value,
    label: t(`roster.groupTabs.${value}`) + countSeparator + filterByGroup(entries, value).length,
  }));

  function changeSearchText(text: string) {
    setSearchText(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function showEntry(entry: RosterEntry) {
    Keyboard.dismiss();
    setSelectedEntryId(entry.id);
    setIsSheetOpen(true);
  }

  function renderGroupHeader({ key, rowCount }: SectionHeader<RosterGroup>) {
    if (isSearching) {
      return <SectionLabel title={t(`roster.groups.${key}`)} detail={String(rowCount)} />;
    }
    if (key === 'confirmed' && canMarkRemainingNoShow({ event, entries }, now)) {
      return <RemainingNoShowButton event={event} entries={entries} />;
    }
    return <View style={styles.spacer} />;
  }

  return (
    <>
      <UnsavedMarksBanner entries={unsavedEntries} onRetry={retryUnsavedChanges} />
      <SectionList
        listRef={listRef}
        data={groupIntoSections(rows, getGroup)}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        getRowKey={(entry) => entry.id}
        renderHeader={renderGroupHeader}
        renderRow={(entry) => (
          <RosterRow
            event={event}
            entry={entry}
            now={now}
            onOpen={() => showEntry(entry)}
            onMark={markAttendance}
          />
        )}
        ListHeaderComponent={
          <Box gap="md" style={styles.header}>
            <OfflineBanner message={t('roster.scan.needsConnection')} />
            {!isSearching && <RosterSummary event={event} entries={entries} />}
            {entries.length > 0 && (
              <SearchInput
                placeholder={t('roster.searchPlaceholder')}
                value={searchText}
                onChangeText={changeSearchText}
              />
            )}
            {entries.length > 0 && !isSearching && (
              <SegmentedControl options={groupOptions} value={group} onChange={setGroup} />
            )}
          </Box>
        }
        ListEmptyComponent={<NoEntries scope={isSearching ? 'search' : emptyScope} />}
      />
      {selectedEntry && (
        <EntrySheet
          key={selectedEntry.id}
          isOpen={isSheetOpen}
          event={event}
          entry={selectedEntry}
          onMark={markAttendance}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs },

  spacer: { height: spacing.md },
});
