import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatDate } from '@/core/dates';
import { useColors } from '@/core/theme';
import { getFirstDay } from '@/domains/events/format';
import type { CampusEvent } from '@/domains/events/types';
import { radius, size } from '@/tokens';

import { HOST_TONES } from './hostTones';

export function DateTile({ event }: { event: CampusEvent }) {
  const tone = event.status === 'cancelled' ? 'neutral' : HOST_TONES[event.hostBody];
  const day = getFirstDay(event);
  return (
    <View style={[styles.tile, { backgroundColor: useColors().tones[tone].tint }]}>
      <Text variant="label" color={tone}>
        {formatDate(day, 'weekday')}
      </Text>
      <Text variant="heading" color={tone}>
        {formatDate(day, 'dayOfMonth')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: size.touchTarget,
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
});
