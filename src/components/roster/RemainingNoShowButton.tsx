import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { countByStatus, type Roster } from '@/domains/roster/entries';
import { markRemainingNoShow } from '@/domains/roster/queries';

export function RemainingNoShowButton({ event, entries }: Roster) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="link"
        label={t('roster.remaining.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        title={t('roster.remaining.title', { count: countByStatus(entries).confirmed })}
        message={t('roster.remaining.message')}
        confirmLabel={t('roster.remaining.confirm')}
        isOpen={isConfirming}
        onConfirm={() => markRemainingNoShow(event.id)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
