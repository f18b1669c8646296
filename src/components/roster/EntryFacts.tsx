import { useMutation } from '@tanstack/react-query';
import IdCard from 'lucide-react-native/icons/id-card';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/core/dates';
import type { RosterEntry } from '@/domains/roster/entries';
import { formatEntryDetails, formatEntryName } from '@/domains/roster/format';
import { dialPhoneNumber } from '@/domains/roster/phone';

export function EntryFacts({ entry }: { entry: RosterEntry }) {
  const { t } = useTranslation();
  const call = useMutation({ mutationFn: dialPhoneNumber });
  const { contactPhone, note, createdAt } = entry;
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={IdCard} />}
        title={formatEntryDetails(entry) || formatEntryName(entry)}
        subtitle={t('roster.entry.reservedAt', { time: formatDate(createdAt, 'dayAndTime') })}
      />
      {!!contactPhone && (
        <ListRow
          leading={<IconTile icon={Phone} tone="green" />}
          title={contactPhone}
          subtitle={t(call.isError ? 'roster.entry.callFailed' : 'roster.entry.call')}
          onPress={() => call.mutate(contactPhone)}
        />
      )}
      {!!note && (
        <ListRow
          leading={<IconTile icon={MessageSquareText} tone="blue" />}
          title={t('roster.entry.note')}
        >
          <Text selectable>{note}</Text>
        </ListRow>
      )}
    </RowGroup>
  );
}
