import { useLocalSearchParams } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemEditor } from '@/components/schedule/ItemEditor';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { goBack } from '@/core/navigation';
import { useSavedItemsQuery, useScheduleItems } from '@/domains/schedule/queries';

export default function ScheduleItemScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSavedItemsQuery();
  const currentItem = useScheduleItems().find((item) => item.id === id);
  // The editor outlives a deletion on another device, so that typed text can still be saved.
  const [lastItem, setLastItem] = useState(currentItem);
  if (currentItem && currentItem !== lastItem) setLastItem(currentItem);

  if (lastItem?.id === id) return <ItemEditor key={id} item={lastItem} />;
  const isUnresolved = query.isEnabled && (!query.data || query.isFetching);
  return (
    <DetailScreen>
      {isUnresolved ? (
        <QueryFallback query={query} shape="detail" />
      ) : (
        <EmptyState
          icon={CalendarX}
          tone="neutral"
          title={t(query.isEnabled ? 'schedule.editor.deleted' : 'common.errors.feature_disabled')}
          action={{ label: t('common.back'), onPress: goBack }}
        />
      )}
    </DetailScreen>
  );
}
