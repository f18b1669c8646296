import type { ReactNode } from 'react';

import { createThemedStyles } from '@/core/theme';
import { radius, size } from '@/tokens';

import { Touchable } from './Touchable';

interface RoundButtonProps {
  label: string;
  onPress(): void;
  isDisabled?: boolean;
  children: ReactNode;
}

/** A header button; its child is usually an `Icon`. */
export function RoundButton({ label, onPress, isDisabled, children }: RoundButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={useStyles().button}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.card,
  },
}));
