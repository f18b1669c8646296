import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '@/core/theme';
import { radius, spacing } from '@/tokens';

export function UnreadDot() {
  const { t } = useTranslation();
  return <View role="img" aria-label={t('notifications.unread')} style={useStyles().dot} />;
}

const useStyles = createThemedStyles((colors) => ({
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
