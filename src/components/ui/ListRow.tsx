import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/tokens';

import { Box } from './Box';
import { Icon } from './Icon';
import { Text, type TextColor } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: TextColor;
  subtitle?: string | null;
  /** Usually an `IconTile`. */
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  /** Rendered under the subtitle. */
  children?: ReactNode;
  onPress?(): void;
}

export function ListRow(props: ListRowProps) {
  const { title, titleColor, subtitle, leading, trailing, children, onPress } = props;
  const content = (
    <>
      {leading}
      <Box isFlexible gap="xxs">
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="mutedText">
            {subtitle}
          </Text>
        )}
        {children}
      </Box>
      {trailing === undefined && onPress ? (
        <Icon icon={ChevronRight} color="mutedText" />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
