import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { RoundButton } from '@/components/ui/RoundButton';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/core/theme';
import { useUnreadIds } from '@/domains/notifications/inbox';
import { radius, size, spacing } from '@/tokens';

const MAX_DISPLAYED_COUNT = 9;

export function InboxButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = useUnreadIds().length;
  return (
    <RoundButton
      label={count > 0 ? t('notifications.inboxWithUnread', { count }) : t('notifications.inbox')}
      onPress={() => router.push('/inbox')}
    >
      <Icon icon={Bell} />
      {count > 0 && (
        <View style={styles.counter}>
          <Text variant="badge" color="onAccent" allowFontScaling={false}>
            {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
          </Text>
        </View>
      )}
    </RoundButton>
  );
}

const useStyles = createThemedStyles((colors) => ({
  counter: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: size.icon,
    height: size.icon,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
}));
