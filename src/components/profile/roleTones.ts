import type { Role } from '@/domains/session/store';
import type { Tone } from '@/tokens';

export const ROLE_TONES: Record<Role, Tone> = {
  student: 'blue',
  offer_holder: 'green',
  staff: 'violet',
  advisor: 'cyan',
};
