import { createScanGate } from '@/domains/roster/scanGate';

function createGateAfterScan(text: string) {
  const gate = createScanGate();
  gate.acceptScan(text, 0);
  gate.finishScan();
  return gate;
}

test('a code that stays in view is never accepted again', () => {
  const gate = createGateAfterScan('ticket');

  const decisions = [2_000, 4_000, 6_000].map((now) => gate.acceptScan('ticket', now));

  expect(decisions).toEqual([false, false, false]);
});

test('a code that left the view is accepted again', () => {
  expect(createGateAfterScan('ticket').acceptScan('ticket', 3_000)).toBe(true);
});

test('a code seen during another check-in is accepted only after it', () => {
  const gate = createScanGate();
  gate.acceptScan('first', 0);

  const isAcceptedDuring = gate.acceptScan('second', 100);
  gate.finishScan();
  const isAcceptedAfter = gate.acceptScan('second', 200);

  expect(isAcceptedDuring).toBe(false);
  expect(isAcceptedAfter).toBe(true);
});
