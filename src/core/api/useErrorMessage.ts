import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@/core/connectivity';

import { getErrorMessage, isOutage } from './errors';

/** The text for a failure that stays on screen. It asks for a retry once an outage has ended. */
export function useErrorMessage(error: unknown): string | undefined {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!error) return undefined;
  return isOutage(error) && !isOffline ? t('common.reconnected') : getErrorMessage(error);
}
