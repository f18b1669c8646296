import { useLocalSearchParams } from 'expo-router';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { goBack } from '@/core/navigation';
import { useFlags } from '@/domains/campus/queries';
import { useEvent } from '@/domains/events/queries';
import type { CampusEvent } from '@/domains/events/types';

/** Loads the event named by the route's `id`, showing the loading and error screens meanwhile. */
export function EventLoader({ children }: { children(event: CampusEvent): ReactNode }) {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEvent(id);
  // The cached event stops syncing while the feature is disabled, so it may be out of date.
  const isEnabled = useFlags().events;
  if (isEnabled && query.data) return children(query.data);
  return (
    <DetailScreen>
      {isEnabled ? (
        <QueryFallback query={query} shape="detail" />
      ) : (
        <EmptyState
          icon={Pause}
          tone="neutral"
          title={t('common.errors.feature_disabled')}
          action={{ label: t('common.back'), onPress: goBack }}
        />
      )}
    </DetailScreen>
  );
}
