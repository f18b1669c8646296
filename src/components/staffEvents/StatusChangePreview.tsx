import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { getErrorMessage } from '@/core/api/errors';
import type { ChangePreview } from '@/domains/staffEvents/queries';

import { NotificationSummary } from './NotificationSummary';

/** A `NotificationSummary` with the loading and error states of its query. */
export function StatusChangePreview({ query }: { query: UseQueryResult<ChangePreview> }) {
  const { t } = useTranslation();
  if (query.data) return <NotificationSummary preview={query.data} />;
  if (!query.error) return <ActivityIndicator aria-label={t('common.loading')} />;
  return (
    <Banner
      tone="red"
      title={getErrorMessage(query.error)}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}
