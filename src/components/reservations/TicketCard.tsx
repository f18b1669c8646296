import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Box } from '@/components/ui/Box';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/core/theme';
import { formatEventSummary } from '@/domains/events/format';
import { getTicketText, type ReservedEvent } from '@/domains/reservations/rules';
import { useUser } from '@/domains/session/store';
import { qrCodeColors, radius, spacing } from '@/tokens';

const QR_CODE_SIZE = 176;

/** A waitlisted reservation has no QR code yet. */
export function TicketCard({ event, reservation }: ReservedEvent) {
  const { t } = useTranslation();
  const styles = useStyles();
  const user = useUser();
  return (
    <Card>
      <Box gap="xxs">
        <Text variant="heading">{event.title}</Text>
        <Text variant="caption" color="mutedText">
          {formatEventSummary(event)}
        </Text>
      </Box>
      <View style={styles.dividerClip}>
        <View style={styles.divider} />
      </View>
      {reservation.status !== 'waitlisted' && (
        <View accessible role="img" aria-label={t('reservations.qrCode')} style={styles.qrCode}>
          <QRCode
            value={getTicketText(reservation)}
            size={QR_CODE_SIZE}
            color={qrCodeColors.module}
            backgroundColor={qrCodeColors.background}
          />
        </View>
      )}
      <Box isRow gap="md" align="flex-start">
        <Box isFlexible gap="xxs">
          <Text variant="label" color="mutedText">
            {t('profile.displayName')}
          </Text>
          <Text variant="bodyStrong">{user.displayName}</Text>
        </Box>
        {!!user.studentNo && (
          <Box gap="xxs" align="flex-end">
            <Text variant="label" color="mutedText">
              {t('profile.studentNo')}
            </Text>
            <Text variant="monoLarge">{user.studentNo}</Text>
          </Box>
        )}
      </Box>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // iOS dashes a border only when all four sides have one, so the other sides are clipped.
  dividerClip: { height: 1, marginHorizontal: -spacing.lg, overflow: 'hidden' },
  divider: {
    height: 4,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
  qrCode: {
    alignSelf: 'center',
    padding: spacing.lg,
    borderRadius: radius.tile,
    backgroundColor: qrCodeColors.background,
  },
}));
