import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Box } from '@/components/ui/Box';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsOffline } from '@/core/connectivity';
import { useChangeQueue } from '@/core/sync/changeQueue';
import { useScheduleItems } from '@/domains/schedule/queries';
import { size } from '@/tokens';

/** Covers the changes that have no row in view, such as a deletion or an item on a past day. */
export function SyncNotices() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const queuedCount = useChangeQueue(
    (queue) => queue.changes.filter((change) => !change.refusalCode).length,
  );
  const refusedItems = useScheduleItems().filter((item) => item.refusalCode);
  const [firstRefusedItem] = refusedItems;
  return (
    <>
      {firstRefusedItem && (
        <Banner
          tone="red"
          title={t('schedule.sync.refusedCount', { count: refusedItems.length })}
          action={{
            label: t('schedule.sync.review'),
            onPress: () => router.push(`/schedule-items/${firstRefusedItem.id}`),
          }}
        />
      )}
      {isOffline && queuedCount > 0 && (
        <Box isRow gap="sm">
          <Icon icon={CloudUpload} color="mutedText" size={size.smallIcon} />
          <Box isFlexible>
            <Text variant="caption" color="mutedText">
              {t('schedule.sync.queued', { count: queuedCount })}
            </Text>
          </Box>
        </Box>
      )}
    </>
  );
}
