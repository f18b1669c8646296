import { View } from 'react-native';

import { createThemedStyles } from '@/core/theme';
import { radius, spacing } from '@/tokens';

import type { Option } from './OptionSheet';
import { Text } from './Text';
import { TAB_ROLE, Touchable } from './Touchable';

// The segments share one row, in which larger text breaks inside words.
const MAX_FONT_SCALE = 1.4;

interface SegmentedControlProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="captionStrong"
              color={isSelected ? 'text' : 'mutedText'}
              isCentered
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radius.tile, backgroundColor: colors.separator },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.tile,
    borderWidth: 3,
    borderColor: colors.separator,
  },
  selected: { backgroundColor: colors.card },
}));
