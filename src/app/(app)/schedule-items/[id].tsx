import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ItemEditor } from '@/components/schedule/ItemEditor';
import { FallbackScreen } from '@/components/shell/FallbackScreen';
import { UnavailableScreen } from '@/components/shell/UnavailableScreen';
import { useLastDefined } from '@/core/useLastDefined';
import { useSavedItemsQuery, useScheduleItems } from '@/domains/schedule/queries';

export default function ScheduleItemScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSavedItemsQuery();
  const currentItem = useScheduleItems().find((item) => item.id === id);
  // The editor outlives a deletion on another device, so that typed text can still be saved.
  const lastItem = useLastDefined(currentItem);

  if (lastItem?.id === id) return <ItemEditor key={id} item={lastItem} />;
  if (!query.isEnabled) return <UnavailableScreen reason={t('common.errors.feature_disabled')} />;
  if (!query.data || query.isFetching) return <FallbackScreen query={query} shape="form" />;
  return <UnavailableScreen reason={t('schedule.editor.deleted')} />;
}
