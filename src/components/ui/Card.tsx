import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/core/theme';
import { radius, spacing } from '@/tokens';

interface CardProps extends ViewProps {
  /** The solid blue card; a screen has at most one. */
  isPrimary?: boolean;
}

export function Card({ isPrimary, style, ...props }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, isPrimary && styles.primary, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.card,
    boxShadow: colors.cardShadow,
  },
  primary: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
    boxShadow: colors.primaryShadow,
  },
}));
