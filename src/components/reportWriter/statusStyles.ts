import type { LucideIcon } from 'lucide-react-native';
import FileCheck from 'lucide-react-native/icons/file-check';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pencil from 'lucide-react-native/icons/pencil';

import type { ReportStatus } from '@/domains/reports/types';
import type { Tone } from '@/tokens';

export const STATUS_STYLES: Record<ReportStatus, { icon: LucideIcon; tone: Tone }> = {
  draft: { icon: Pencil, tone: 'neutral' },
  submitted: { icon: Hourglass, tone: 'blue' },
  published: { icon: FileCheck, tone: 'green' },
  rejected: { icon: FilePenLine, tone: 'amber' },
};
