import { Image, View } from 'react-native';

import { createThemedStyles } from '@/core/theme';
import { radius } from '@/tokens';

const MARK_SIZE = 76;

export function BrandMark() {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Image
        role="img"
        aria-label="Shirube"
        source={require('../../../assets/icon.png')}
        style={styles.image}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { alignSelf: 'flex-start', borderRadius: radius.card, boxShadow: colors.primaryShadow },
  image: { width: MARK_SIZE, height: MARK_SIZE, borderRadius: radius.card },
}));
