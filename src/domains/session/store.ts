import { create } from 'zustand';

import type { Schemas } from '@/core/api/types';

export type Session = Schemas['SignInResult'];
export type User = Schemas['UserRead'];
export type Role = Schemas['Role'];

/** The query that keeps the session's user current. */
export const PROFILE_QUERY_KEY = ['profile'];

interface SessionState {
  session: Session | null;
  /** Why the sign-in screen is showing, if the user did not choose it. */
  notice: 'sessionExpired' | 'linkExpired' | null;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, notice: null }));

/** For components under the signed-in layout, which unmounts them when the session ends. */
export function useUser(): User {
  const user = useSessionStore((state) => state.session?.user);
  if (!user) throw new Error('useUser must be called while a session exists');
  return user;
}

export function hasConsoleAccess(role: Role): boolean {
  return role === 'staff' || role === 'advisor';
}
