import { router } from 'expo-router';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

export function NoEvents({
  isFiltered,
  onClearFilter,
}: {
  isFiltered: boolean;
  onClearFilter(): void;
}) {
  const { t } = useTranslation();
  const state = isFiltered ? 'noMatch' : 'empty';
  const action = isFiltered
    ? { label: t('events.filters.clear'), onPress: onClearFilter }
    : { label: t('common.website.open'), onPress: () => router.push('/website') };
  return (
    <EmptyState
      icon={CalendarSearch}
      title={t(`events.${state}.title`)}
      message={t(`events.${state}.message`)}
      action={action}
    />
  );
}
