import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Hourglass from 'lucide-react-native/icons/hourglass';
import QrCode from 'lucide-react-native/icons/qr-code';
import Repeat from 'lucide-react-native/icons/repeat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';

import { getErrorMessage, isOutage } from '@/core/api/errors';
import { formatDate } from '@/core/dates';
import { joinDetails } from '@/core/text';
import { getFirstDay } from '@/domains/events/format';
import type { CheckIn, CheckInResult } from '@/domains/roster/checkIn';
import { formatEntryDetails, formatEntryName } from '@/domains/roster/format';
import type { Tone } from '@/tokens';

import type { ScanResultCardProps } from './ScanResultCard';

const OUTCOME_STYLES: Record<CheckInResult['outcome'], { icon: LucideIcon; tone: Tone }> = {
  checked_in: { icon: Check, tone: 'green' },
  already_checked_in: { icon: Repeat, tone: 'blue' },
  waitlisted: { icon: Hourglass, tone: 'amber' },
  cancelled: { icon: Ban, tone: 'red' },
  other_event: { icon: CalendarX, tone: 'violet' },
  not_a_ticket: { icon: X, tone: 'red' },
};

function getOutcomeMessage({ outcome, entry, otherEvent }: CheckInResult): string | undefined {
  if (outcome === 'checked_in') return entry?.note;
  return t(`roster.scan.explanations.${outcome}`, {
    position: entry?.position ?? '',
    event: otherEvent
      ? joinDetails(otherEvent.title, formatDate(getFirstDay(otherEvent), 'day'))
      : '',
  });
}

export function describeScan(checkIn: CheckIn): ScanResultCardProps {
  const { isPending, result, error, retryScan } = checkIn;
  if (isPending) return { icon: Ellipsis, tone: 'neutral', title: t('roster.scan.pending') };
  if (error) {
    return {
      icon: TriangleAlert,
      tone: 'red',
      title: t('roster.scan.failed'),
      message: getErrorMessage(error),
      action: isOutage(error) ? { label: t('common.retry'), onPress: retryScan } : undefined,
    };
  }
  if (!result) {
    const details = t('roster.scan.instruction');
    return { icon: QrCode, tone: 'neutral', title: t('roster.scan.ready'), details };
  }
  return {
    ...OUTCOME_STYLES[result.outcome],
    title: t(`roster.scan.outcomes.${result.outcome}`),
    ...(result.entry && {
      name: formatEntryName(result.entry),
      details: formatEntryDetails(result.entry),
    }),
    message: getOutcomeMessage(result),
  };
}
