import { normalizeIdentifier } from '@/core/text';

import { type AgendaEntry, hasItem, isCancelled, type ItemEntry } from './agenda';
import type { ScheduleItem } from './types';

const MAX_SUGGESTION_COUNT = 8;

export interface CompanyProgress {
  name: string;
  /** In order of time. */
  steps: ItemEntry[];
  /** True once any step is complete, also one of kind "other", which is no stage. */
  isStarted: boolean;
  stageReached: ScheduleItem['kind'] | undefined;
  nextStep: ItemEntry | undefined;
}

/** Groups by name, ignoring width, letter case and spacing; the first spelling is kept. */
function groupByCompany(sortedEntries: AgendaEntry[]): Map<string, ItemEntry[]> {
  const nameByKey = new Map<string, string>();
  const stepsByName = new Map<string, ItemEntry[]>();
  for (const entry of sortedEntries.filter(hasItem)) {
    const { company } = entry.item;
    if (!company) continue;
    const key = normalizeIdentifier(company);
    const name = nameByKey.get(key) ?? company;
    const steps = stepsByName.get(name) ?? [];
    steps.push(entry);
    nameByKey.set(key, name);
    stepsByName.set(name, steps);
  }
  return stepsByName;
}

/** A plan is complete once it has ended; a deadline only when it is marked done. */
function isComplete({ item, endsAt }: ItemEntry, now: number): boolean {
  return item.isDone || (!item.isDeadline && endsAt <= now);
}

function getProgress(name: string, steps: ItemEntry[], now: number): CompanyProgress {
  const heldSteps = steps.filter((step) => !isCancelled(step));
  const completedKinds = heldSteps
    .filter((step) => isComplete(step, now))
    .map((step) => step.item.kind);
  const stages = completedKinds.filter((kind) => kind !== 'other');
  return {
    name,
    steps,
    isStarted: completedKinds.length > 0,
    // A briefing for offer holders does not undo the offer.
    stageReached: stages.includes('offer') ? 'offer' : stages.at(-1),
    nextStep: heldSteps.find((step) => !isComplete(step, now)),
  };
}

/** The company whose next step is nearest comes first, and those with none come last. */
export function listCompanyProgress(sortedEntries: AgendaEntry[], now: number): CompanyProgress[] {
  const getSortTime = ({ nextStep }: CompanyProgress) =>
    nextStep?.startsAt ?? Number.MAX_SAFE_INTEGER;
  return [...groupByCompany(sortedEntries)]
    .map(([name, steps]) => getProgress(name, steps, now))
    .sort((left, right) => getSortTime(left) - getSortTime(right));
}

/** The names already used that contain `typedText`, those with the latest steps first. */
export function suggestCompanies(sortedEntries: AgendaEntry[], typedText: string): string[] {
  const typedKey = normalizeIdentifier(typedText);
  return [...groupByCompany([...sortedEntries].reverse()).keys()]
    .filter((name) => name !== typedText && normalizeIdentifier(name).includes(typedKey))
    .slice(0, MAX_SUGGESTION_COUNT);
}
