import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import Brain from 'lucide-react-native/icons/brain';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Presentation from 'lucide-react-native/icons/presentation';

import type { Schemas } from '@/core/api/types';
import type { Tone } from '@/tokens';

export type StepKind = Schemas['StepKind'];

/** In the order of a selection process. Shared by the schedule and the reports. */
export const STEP_KIND_STYLES: Record<StepKind, { icon: LucideIcon; tone: Tone }> = {
  briefing: { icon: Presentation, tone: 'red' },
  internship: { icon: Briefcase, tone: 'cyan' },
  entry_sheet: { icon: FilePenLine, tone: 'blue' },
  aptitude_test: { icon: Brain, tone: 'violet' },
  interview: { icon: MessagesSquare, tone: 'amber' },
  offer: { icon: Award, tone: 'green' },
  other: { icon: CircleDot, tone: 'neutral' },
};

export const STEP_KINDS = Object.keys(STEP_KIND_STYLES) as StepKind[];
