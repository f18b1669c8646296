import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/core/navigation';

import { EmptyState } from './EmptyState';

export function UnavailableState({ reason }: { reason: string }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('common.unavailable')}
      message={reason}
      action={{ label: t('common.back'), onPress: goBack }}
    />
  );
}
