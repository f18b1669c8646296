import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useColors } from '@/core/theme';
import { type Colors, type TextVariant, type Tone, typography } from '@/tokens';

export type TextColor = 'text' | 'mutedText' | 'onAccent' | 'background' | Tone;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  isCentered?: boolean;
}

export function resolveTextColor(colors: Colors, color: TextColor): string {
  return color in colors.tones
    ? colors.tones[color as Tone].text
    : colors[color as Exclude<TextColor, Tone>];
}

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: TextProps) {
  const colors = useColors();
  const textAlign = isCentered ? 'center' : undefined;
  return (
    <NativeText
      // Keeps one word or character from ending a paragraph on a line of its own.
      lineBreakStrategyIOS="push-out"
      maxFontSizeMultiplier={variant === 'display' ? 1.3 : 2}
      style={[typography[variant], { color: resolveTextColor(colors, color), textAlign }, style]}
      {...props}
    />
  );
}
