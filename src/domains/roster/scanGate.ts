/** A code counts as a new scan once it has been out of view for this long. */
const REPEAT_INTERVAL_MS = 3_000;

export interface ScanGate {
  /** Reports a sighting of `text`, and returns whether it starts a check-in. */
  acceptScan(text: string, now: number): boolean;
  /** Returns whether a retry, which needs no sighting, starts a check-in. */
  acceptRetry(): boolean;
  /** Ends the check-in in progress. */
  finishScan(): void;
}

/** Turns the camera's stream of sightings into one check-in per ticket, one at a time. */
export function createScanGate(): ScanGate {
  const lastSeenAtByText = new Map<string, number>();
  let isBusy = false;

  function startIfIdle(): boolean {
    const wasIdle = !isBusy;
    isBusy = true;
    return wasIdle;
  }

  return {
    acceptScan(text, now) {
      const isRepeat = now - (lastSeenAtByText.get(text) ?? -Infinity) < REPEAT_INTERVAL_MS;
      const isAccepted = !isRepeat && startIfIdle();
      // A new code that has to wait is not recorded, so a later sighting of it is accepted.
      if (isRepeat || isAccepted) lastSeenAtByText.set(text, now);
      return isAccepted;
    },
    acceptRetry: startIfIdle,
    finishScan() {
      isBusy = false;
    },
  };
}
