import type { Schemas } from '@/core/api/types';

export type Industry = Schemas['Industry'];
