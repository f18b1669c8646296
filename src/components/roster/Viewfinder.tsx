import { useIsFocused } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useDevice } from '@/core/dependencies';
import type { QrScannerProps } from '@/core/device/types';
import { useColors } from '@/core/theme';
import { colorSchemes, radius } from '@/tokens';

// Leaves room for the result on a small phone.
const WINDOW_HEIGHT_RATIO = 0.4;
const CORNER_MARKS_PATH =
  'M2 22V12Q2 2 12 2H22M78 2H88Q98 2 98 12V22M98 78V88Q98 98 88 98H78M22 98H12Q2 98 2 88V78';

export function Viewfinder(props: QrScannerProps) {
  const { QrScanner } = useDevice().camera;
  const { onAccent } = useColors();
  const isFocused = useIsFocused();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;
  return (
    <View style={[styles.frame, { height }]}>
      {isFocused && <QrScanner {...props} />}
      <View aria-hidden style={styles.overlay}>
        <Svg width="100%" height="70%" viewBox="0 0 100 100">
          <Path
            d={CORNER_MARKS_PATH}
            fill="none"
            stroke={onAccent}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colorSchemes.dark.fill,
  },
  overlay: { position: 'absolute', inset: 0, justifyContent: 'center', pointerEvents: 'none' },
});
