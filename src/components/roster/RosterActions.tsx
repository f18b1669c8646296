import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { RoundButton } from '@/components/ui/RoundButton';
import { useColors } from '@/core/theme';
import { useFileShare } from '@/domains/files/transfer';

export function RosterActions({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { mutate: shareExport, isPending } = useFileShare(`/events/${eventId}/reservations/export`);
  return (
    <>
      <IconButton
        icon={Megaphone}
        label={t('roster.announcement.title')}
        onPress={() => router.push(`/console/events/${eventId}/announce`)}
      />
      <RoundButton label={t('roster.export')} isDisabled={isPending} onPress={shareExport}>
        {isPending ? <ActivityIndicator color={colors.text} /> : <Icon icon={Download} />}
      </RoundButton>
      <IconButton
        icon={Pencil}
        label={t('roster.editEvent')}
        onPress={() => router.push(`/console/events/${eventId}/edit`)}
      />
    </>
  );
}
