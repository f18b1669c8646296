import { StyleSheet } from 'react-native';

import { radius, spacing } from '@/tokens';

import { Card } from './Card';
import { Text } from './Text';

/** One of a wrapping row of figures. `count` is undefined while it loads. */
export function CountTile({ label, count }: { label: string; count: number | undefined }) {
  const countText = count ?? '–';
  return (
    <Card accessible aria-label={`${label}: ${countText}`} style={styles.tile}>
      <Text variant="title">{countText}</Text>
      <Text variant="caption" color="mutedText">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 0, minWidth: '25%', padding: spacing.md, borderRadius: radius.button },
});
