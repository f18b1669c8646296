import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/shell/FallbackScreen';
import { UnavailableScreen } from '@/components/shell/UnavailableScreen';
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
  if (!isEnabled) return <UnavailableScreen reason={t('common.errors.feature_disabled')} />;
  return query.data ? children(query.data) : <FallbackScreen query={query} shape="detail" />;
}
