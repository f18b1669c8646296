import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchData, fetchItems, httpClient } from '@/core/api/httpClient';
import type { Schemas } from '@/core/api/types';
import { useDebouncedText } from '@/core/debounce';
import { queryClient } from '@/core/sync/queryClient';
import { PROFILE_QUERY_KEY, type Role, useSessionStore } from '@/domains/session/store';

export type Member = Schemas['MemberRead'];

type SearchResult = Schemas['MemberSearchResult'];
/** `query` is what the items answer, which lags behind the input while the user types. */
type MemberList = SearchResult & { query: string };

const MEMBERS_QUERY_KEY = ['members'];

async function fetchMembers(query: string, signal: AbortSignal): Promise<MemberList> {
  if (query === '') return { query, items: await fetchItems<Member>('/members'), hasMore: false };
  const result = await fetchData<SearchResult>('/members/search', { params: { query }, signal });
  return { query, ...result };
}

/** The users who match `input` once typing pauses, or the staff and advisors while it is empty. */
export function useMembers(input: string): UseQueryResult<MemberList> {
  const query = useDebouncedText(input);
  return useQuery({
    queryKey: [...MEMBERS_QUERY_KEY, query],
    queryFn: ({ signal }) => fetchMembers(query, signal),
    placeholderData: keepPreviousData,
    // Other people's data leaves memory with the screen.
    gcTime: 0,
  });
}

export async function changeMemberRole(memberId: string, role: Role): Promise<void> {
  await httpClient.put(`/members/${memberId}/role`, { role });
  const isOwnRole = memberId === useSessionStore.getState().session?.user.id;
  await queryClient.invalidateQueries({
    queryKey: isOwnRole ? PROFILE_QUERY_KEY : MEMBERS_QUERY_KEY,
  });
}

/** A user who has not set up a profile has only an address. */
export function getMemberName(member: Member): string {
  return member.displayName ?? member.email;
}
