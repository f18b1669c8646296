import { useMutation } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconTile } from '@/components/ui/IconTile';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { getErrorMessage } from '@/core/api/errors';
import { useIsOffline } from '@/core/connectivity';
import { showToast } from '@/core/toast';
import { type Feature, setFlag } from '@/domains/campus/queries';

const ICON_BY_FEATURE: Record<Feature, LucideIcon> = {
  events: CalendarSearch,
  schedule: CalendarCheck,
  reports: Route,
  advisorMessages: MessageSquareText,
  articles: Newspaper,
};

/** Disabling affects every user at once, so it asks first. */
export function FeatureSwitch({ feature, isEnabled }: { feature: Feature; isEnabled: boolean }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const enabling = useMutation({
    mutationFn: () => setFlag(feature, true),
    onError: (error) => showToast(getErrorMessage(error)),
  });
  const name = t(`staff.features.items.${feature}.title`);

  return (
    <>
      <SwitchRow
        title={name}
        subtitle={t(`staff.features.items.${feature}.hint`)}
        leading={<IconTile icon={ICON_BY_FEATURE[feature]} tone={isEnabled ? 'blue' : 'neutral'} />}
        value={isEnabled || enabling.isPending}
        isDisabled={isOffline || enabling.isPending}
        onChange={(value) => (value ? enabling.mutate() : setIsConfirming(true))}
      />
      <ConfirmSheet
        title={t('staff.features.disable.title', { name })}
        message={t('staff.features.disable.message')}
        confirmLabel={t('staff.features.disable.confirm')}
        isOpen={isConfirming}
        onConfirm={() => setFlag(feature, false)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
