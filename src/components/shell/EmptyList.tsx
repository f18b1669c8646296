import { router } from 'expo-router';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

const ICON_BY_SECTION = { events: CalendarSearch, reports: Route, advice: MessageSquareText };

interface EmptyListProps {
  section: keyof typeof ICON_BY_SECTION;
  isFiltered: boolean;
  onClearFilter(): void;
}

/** A tab's list without rows, because of its filter or because nothing is published. */
export function EmptyList({ section, isFiltered, onClearFilter }: EmptyListProps) {
  const { t } = useTranslation();
  const state = isFiltered ? 'noMatch' : 'empty';
  const action = isFiltered
    ? { label: t(`${section}.noMatch.action`), onPress: onClearFilter }
    : { label: t('common.website.open'), onPress: () => router.push('/website') };
  return (
    <EmptyState
      icon={ICON_BY_SECTION[section]}
      title={t(`${section}.${state}.title`)}
      message={t(`${section}.${state}.message`)}
      action={action}
    />
  );
}
