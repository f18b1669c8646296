import type { HostBody } from '@/domains/events/types';
import type { Tone } from '@/tokens';

export const HOST_TONES: Record<HostBody, Tone> = {
  career_center: 'blue',
  coop: 'green',
  faculty_office: 'violet',
  other: 'cyan',
};
