import { router } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Footer } from '@/components/ui/Footer';
import { useNow } from '@/core/clock';
import { canMarkRemainingNoShow, countByStatus, type Roster } from '@/domains/roster/entries';
import { markRemainingNoShow } from '@/domains/roster/queries';

export function RosterFooter({ event, entries }: Roster) {
  const { t } = useTranslation();
  const now = useNow();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Footer>
      <Box>
        <Button
          icon={ScanLine}
          label={t('roster.scan.title')}
          onPress={() => router.push(`/console/events/${event.id}/scan`)}
        />
        {canMarkRemainingNoShow({ event, entries }, now) && (
          <Button
            variant="link"
            label={t('roster.remaining.action')}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </Box>
      <ConfirmSheet
        title={t('roster.remaining.title', { count: countByStatus(entries).confirmed })}
        message={t('roster.remaining.message')}
        confirmLabel={t('roster.remaining.confirm')}
        isOpen={isConfirming}
        onConfirm={() => markRemainingNoShow(event.id)}
        onClose={() => setIsConfirming(false)}
      />
    </Footer>
  );
}
