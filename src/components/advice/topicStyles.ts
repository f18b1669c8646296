import type { LucideIcon } from 'lucide-react-native';
import Compass from 'lucide-react-native/icons/compass';
import Handshake from 'lucide-react-native/icons/handshake';

import { STEP_KIND_STYLES } from '@/components/stepKinds/styles';
import type { Topic } from '@/domains/advice/types';
import type { Tone } from '@/tokens';

export const TOPIC_STYLES: Record<Topic, { icon: LucideIcon; tone: Tone }> = {
  entry_sheet: STEP_KIND_STYLES.entry_sheet,
  interview: STEP_KIND_STYLES.interview,
  manners: { icon: Handshake, tone: 'green' },
  aptitude_test: STEP_KIND_STYLES.aptitude_test,
  other: { icon: Compass, tone: 'cyan' },
};
