import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { ApiError, getErrorMessage } from '@/core/api/errors';
import { goBack } from '@/core/navigation';

import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  const isRefusal = error instanceof ApiError && !error.isOutage;
  if (isRefusal) {
    const action = { label: t('common.back'), onPress: goBack };
    return (
      <EmptyState icon={SearchX} tone="neutral" title={getErrorMessage(error)} action={action} />
    );
  }
  return (
    <EmptyState
      icon={CloudOff}
      tone="amber"
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
