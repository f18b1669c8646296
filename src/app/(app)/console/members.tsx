import UserSearch from 'lucide-react-native/icons/user-search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { RoleSheet } from '@/components/members/RoleSheet';
import { PersonRow } from '@/components/profile/PersonRow';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { Box } from '@/components/ui/Box';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen, screenStyles } from '@/components/ui/Screen';
import { SearchInput } from '@/components/ui/SearchInput';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SectionList } from '@/components/ui/SectionList';
import { TopBar } from '@/components/ui/TopBar';
import { PARAMETER_LIMITS } from '@/core/api/generated/fieldLimits';
import { groupIntoSections } from '@/core/sections';
import { type Member, useMembers } from '@/domains/members/queries';

const MAX_QUERY_LENGTH = PARAMETER_LIMITS.search_members.query.maxLength;

export default function MembersScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [selectedMember, setSelectedMember] = useState<Member | null>(null);
  const query = useMembers(searchText.trim());
  const { items = [], hasMore, query: searchQuery } = query.data ?? {};
  const listTitle = t(searchQuery ? 'staff.members.results' : 'staff.members.consoleMembers');

  function selectMember(member: Member) {
    Keyboard.dismiss();
    setSelectedMember(member);
  }

  return (
    <Screen>
      <TopBar title={t('staff.members.title')} />
      <Box gap="md" style={screenStyles.gutter}>
        <SearchInput
          placeholder={t('staff.members.searchPlaceholder')}
          value={searchText}
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={setSearchText}
        />
        <OfflineBanner updatedAt={query.dataUpdatedAt} />
      </Box>
      <SectionList
        data={groupIntoSections(items, () => listTitle)}
        keyboardDismissMode="on-drag"
        getRowKey={(member) => member.id}
        renderHeader={({ key, rowCount: count }) => (
          <SectionLabel
            title={key}
            detail={t(hasMore ? 'staff.members.truncated' : 'staff.members.count', { count })}
          />
        )}
        renderRow={(member) => <PersonRow person={member} onPress={() => selectMember(member)} />}
        ListEmptyComponent={
          query.data ? (
            <EmptyState
              icon={UserSearch}
              title={t('staff.members.noMatch.title')}
              message={t('staff.members.noMatch.message')}
            />
          ) : (
            <QueryFallback query={query} shape="list" />
          )
        }
      />
      {selectedMember && (
        <RoleSheet member={selectedMember} onClose={() => setSelectedMember(null)} />
      )}
    </Screen>
  );
}
