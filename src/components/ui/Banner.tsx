import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles, useColors, useIsCompact } from '@/core/theme';
import { radius, spacing, type Tone } from '@/tokens';

import { Box } from './Box';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Below this width, scaled with the text size, the action wraps under the text.
const MIN_TEXT_WIDTH = 116;

interface BannerProps {
  title: string;
  message?: string | null;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress(): void };
}

export function Banner({
  title,
  message,
  tone = 'amber',
  icon = TriangleAlert,
  action,
}: BannerProps) {
  const styles = useStyles();
  const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  // On a narrow screen the action needs the icon's room to stay beside the text.
  const hasIcon = !(useIsCompact() && action);
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: useColors().tones[tone].tint }]}>
      <Box isRow gap="md" style={[styles.content, { flexBasis }]}>
        {hasIcon && <Icon icon={icon} color={tone} />}
        <Box isFlexible>
          <Text variant="captionStrong" color={tone}>
            {title}
          </Text>
          {!!message && <Text variant="caption">{message}</Text>}
        </Box>
      </Box>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="captionStrong" color={tone}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  content: { flexGrow: 1, paddingVertical: spacing.xs },
  action: {
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
