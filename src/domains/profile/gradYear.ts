const YEARS_BEFORE = 10;
const YEARS_AFTER = 6;

/** The graduation years that the server accepts, latest first. */
export function listGradYears(now: number): number[] {
  const latestYear = new Date(now).getUTCFullYear() + YEARS_AFTER;
  return Array.from({ length: YEARS_BEFORE + YEARS_AFTER + 1 }, (_, index) => latestYear - index);
}
