import type { Schemas } from '@/core/api/types';

export type CampusEvent = Schemas['EventRead'];
export type HostBody = Schemas['HostBody'];

export const HOST_BODIES: HostBody[] = ['career_center', 'coop', 'faculty_office', 'other'];
