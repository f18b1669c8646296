import { useMutation } from '@tanstack/react-query';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { useTranslation } from 'react-i18next';

import { CalendarSubscriptionActions } from '@/components/settings/CalendarSubscriptionActions';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { getErrorMessage } from '@/core/api/errors';
import { useIsOffline } from '@/core/connectivity';
import { showToast } from '@/core/toast';
import { createCalendarSubscription, useCalendarSubscription } from '@/domains/calendar/queries';

export default function CalendarSubscriptionScreen() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const query = useCalendarSubscription();
  const url = query.data?.url;
  const creation = useMutation({
    mutationFn: createCalendarSubscription,
    onError: (error) => showToast(getErrorMessage(error)),
  });

  return (
    <DetailScreen
      title={t('settings.calendar.title')}
      footer={
        url === null && (
          <Button
            label={t('settings.calendar.create')}
            isDisabled={isOffline}
            isLoading={creation.isPending}
            onPress={creation.mutate}
          />
        )
      }
    >
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
      {!query.data && <QueryFallback query={query} shape="list" />}
      {url === null && (
        <EmptyState
          icon={CalendarSync}
          title={t('settings.calendar.empty.title')}
          message={t('settings.calendar.empty.message')}
        />
      )}
      {!!url && <CalendarSubscriptionActions url={url} />}
    </DetailScreen>
  );
}
