import type { LucideIcon } from 'lucide-react-native';

import { useColors } from '@/core/theme';
import { size as sizes } from '@/tokens';

import { resolveTextColor, type TextColor } from './Text';

interface IconProps {
  icon: LucideIcon;
  color?: TextColor;
  size?: number;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ icon: Glyph, color = 'text', size = sizes.icon }: IconProps) {
  return <Glyph aria-hidden size={size} color={resolveTextColor(useColors(), color)} />;
}
