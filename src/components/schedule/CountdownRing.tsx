import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { useColors } from '@/core/theme';
import type { Countdown } from '@/domains/schedule/deadlines';

const DIAMETER = 52;
const STROKE_WIDTH = 4;
const CENTER = DIAMETER / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** Decorative: the text beside it gives the due date. */
export function CountdownRing({ unit, count, progress, isUrgent }: Countdown) {
  const { t } = useTranslation();
  const colors = useColors();
  const tone = isUrgent ? 'red' : 'blue';
  const circle = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };
  return (
    <View aria-hidden style={styles.ring}>
      <View style={styles.arc}>
        <Svg width={DIAMETER} height={DIAMETER}>
          <Circle {...circle} stroke={colors.fill} />
          <Circle
            {...circle}
            stroke={colors.tones[tone].text}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * progress, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <Text
        variant={unit === 'overdue' ? 'heading' : 'badge'}
        color={tone}
        allowFontScaling={false}
      >
        {t(`schedule.countdown.${unit}`, { count })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
