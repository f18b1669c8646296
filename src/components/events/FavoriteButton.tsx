import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { RoundButton } from '@/components/ui/RoundButton';
import { Touchable } from '@/components/ui/Touchable';
import { useColors } from '@/core/theme';
import type { CampusEvent } from '@/domains/events/types';
import { useSetFavorite } from '@/domains/favorites/queries';
import { duration, size } from '@/tokens';

const PEAK_SCALE = 1.3;

interface FavoriteButtonProps {
  event: CampusEvent;
  isFavorite: boolean;
  /** Draws the round frame of a header button. */
  isFramed?: boolean;
}

export function FavoriteButton({ event, isFavorite, isFramed }: FavoriteButtonProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const setFavorite = useSetFavorite();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function toggleFavorite() {
    const timing = { duration: duration.fast };
    if (!isFavorite) scale.set(withSequence(withTiming(PEAK_SCALE, timing), withTiming(1, timing)));
    setFavorite(event.id, !isFavorite);
  }

  const label = t(isFavorite ? 'events.removeFavorite' : 'events.addFavorite', {
    title: event.title,
  });
  const star = (
    <Animated.View style={scaleStyle}>
      <Star
        size={size.icon + 2}
        color={isFavorite ? colors.favorite : colors.mutedText}
        fill={isFavorite ? colors.favorite : 'none'}
      />
    </Animated.View>
  );
  return isFramed ? (
    <RoundButton label={label} onPress={toggleFavorite}>
      {star}
    </RoundButton>
  ) : (
    <Touchable aria-label={label} onPress={toggleFavorite} style={styles.button}>
      {star}
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
