import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { Box } from '@/components/ui/Box';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useCheckIn } from '@/domains/roster/checkIn';
import { countByStatus, filterByGroup, type Roster } from '@/domains/roster/entries';

import { CameraGate } from './CameraGate';
import { ScanResultCard } from './ScanResultCard';
import { Viewfinder } from './Viewfinder';
import { describeScan } from './scanResult';

export function TicketScanner({ event, entries }: Roster) {
  const { t } = useTranslation();
  const checkIn = useCheckIn(event.id);
  const attendedCount = countByStatus(entries).attended;
  const confirmedCount = filterByGroup(entries, 'confirmed').length;
  return (
    <DetailScreen leadingButton="close" title={t('roster.scan.title')}>
      <Box gap="sm">
        <Box isRow gap="md">
          <Box isFlexible>
            <Text variant="captionStrong" numberOfLines={1}>
              {event.title}
            </Text>
          </Box>
          <Text variant="mono">
            {attendedCount} / {confirmedCount}
          </Text>
        </Box>
        <ProgressBar
          label={t('roster.tiles.attended')}
          value={attendedCount}
          max={confirmedCount}
        />
      </Box>
      <CameraGate>
        {(onCameraError) => (
          <>
            <Viewfinder onScan={checkIn.handleScan} onError={onCameraError} />
            <ScanResultCard {...describeScan(checkIn)} />
          </>
        )}
      </CameraGate>
      <OfflineBanner message={t('roster.scan.needsConnection')} />
    </DetailScreen>
  );
}
