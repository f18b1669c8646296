import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { httpClient } from '@/core/api/httpClient';
import type { Schemas } from '@/core/api/types';
import { useDevice } from '@/core/dependencies';

import { refreshConsole, storeEntry } from './queries';
import { createScanGate } from './scanGate';

export type CheckInResult = Schemas['CheckInResult'];

const FEEDBACK_BY_OUTCOME = {
  checked_in: 'success',
  already_checked_in: 'warning',
  waitlisted: 'warning',
  cancelled: 'error',
  other_event: 'error',
  not_a_ticket: 'error',
} as const;

/** The state of the latest scan. */
export interface CheckIn {
  isPending: boolean;
  result: CheckInResult | undefined;
  error: Error | null;
  handleScan(text: string): void;
  retryScan(): void;
}

async function checkInTicket(eventId: string, scannedText: string): Promise<CheckInResult> {
  const path = `/events/${eventId}/check-ins`;
  const { data } = await httpClient.post<CheckInResult>(path, { scannedText });
  if (data.entry?.eventId === eventId) await storeEntry(data.entry);
  if (data.outcome === 'checked_in') refreshConsole();
  return data;
}

export function useCheckIn(eventId: string): CheckIn {
  const { haptics } = useDevice();
  const [gate] = useState(createScanGate);
  const { mutate, variables, isPending, data, error } = useMutation({
    mutationFn: (scannedText: string) => checkInTicket(eventId, scannedText),
    onSuccess: ({ outcome }) => haptics.playResult(FEEDBACK_BY_OUTCOME[outcome]),
    onError: () => haptics.playResult('error'),
    onSettled: () => gate.finishScan(),
  });
  return {
    isPending,
    result: data,
    error,
    handleScan(text) {
      if (gate.acceptScan(text, Date.now())) mutate(text);
    },
    retryScan() {
      if (variables !== undefined && gate.acceptRetry()) mutate(variables);
    },
  };
}
