import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import Building from 'lucide-react-native/icons/building';
import Cpu from 'lucide-react-native/icons/cpu';
import Factory from 'lucide-react-native/icons/factory';
import Globe from 'lucide-react-native/icons/globe';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Landmark from 'lucide-react-native/icons/landmark';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Shapes from 'lucide-react-native/icons/shapes';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Truck from 'lucide-react-native/icons/truck';
import Utensils from 'lucide-react-native/icons/utensils';
import Zap from 'lucide-react-native/icons/zap';

import type { Industry } from '@/domains/reports/types';
import type { Tone } from '@/tokens';

/** In the order of the pickers. */
export const INDUSTRY_STYLES: Record<Industry, { icon: LucideIcon; tone: Tone }> = {
  it: { icon: Cpu, tone: 'blue' },
  finance: { icon: Banknote, tone: 'green' },
  manufacturing: { icon: Factory, tone: 'amber' },
  trading: { icon: Globe, tone: 'cyan' },
  consulting: { icon: Lightbulb, tone: 'violet' },
  media: { icon: Megaphone, tone: 'red' },
  retail: { icon: ShoppingBag, tone: 'violet' },
  food: { icon: Utensils, tone: 'green' },
  construction: { icon: Building, tone: 'amber' },
  transport: { icon: Truck, tone: 'cyan' },
  energy: { icon: Zap, tone: 'amber' },
  healthcare: { icon: HeartPulse, tone: 'red' },
  education: { icon: GraduationCap, tone: 'violet' },
  public_sector: { icon: Landmark, tone: 'blue' },
  other: { icon: Shapes, tone: 'neutral' },
};

export const INDUSTRIES = Object.keys(INDUSTRY_STYLES) as Industry[];
