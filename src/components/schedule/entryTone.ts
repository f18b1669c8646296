import { HOST_TONES } from '@/components/events/hostTones';
import { STEP_KIND_STYLES } from '@/components/stepKinds/styles';
import type { AgendaEntry } from '@/domains/schedule/agenda';
import type { Tone } from '@/tokens';

export function getEntryTone({ item, event }: AgendaEntry): Tone {
  if (item?.isDone) return 'neutral';
  if (event) return HOST_TONES[event.hostBody];
  return item?.isDeadline ? 'red' : STEP_KIND_STYLES[item?.kind ?? 'other'].tone;
}
