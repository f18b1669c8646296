import { router } from 'expo-router';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

interface NoMessagesProps {
  isFiltered: boolean;
  onClearFilter(): void;
}

export function NoMessages({ isFiltered, onClearFilter }: NoMessagesProps) {
  const { t } = useTranslation();
  const state = isFiltered ? 'noMatch' : 'empty';
  const action = isFiltered
    ? { label: t('advice.noMatch.action'), onPress: onClearFilter }
    : { label: t('common.website.open'), onPress: () => router.push('/website') };
  return (
    <EmptyState
      icon={MessageSquareText}
      title={t(`advice.${state}.title`)}
      message={t(`advice.${state}.message`)}
      action={action}
    />
  );
}
