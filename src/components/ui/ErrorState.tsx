import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { ApiError, getErrorMessage } from '@/core/api/errors';

import { EmptyState } from './EmptyState';
import { UnavailableState } from './UnavailableState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  const isRefusal = error instanceof ApiError && !error.isOutage;
  if (isRefusal) return <UnavailableState reason={getErrorMessage(error)} />;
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
