/** Compares and merges versions of a record whose values are JSON. */

function isEqual(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

/** The fields of `edited` that differ from `base`. */
export function getChangedFields<Fields extends object>(
  base: Partial<Fields>,
  edited: Fields,
): Partial<Fields> {
  const entries = Object.entries(edited).filter(
    ([name, value]) => !isEqual(value, base[name as keyof Fields]),
  );
  return Object.fromEntries(entries) as Partial<Fields>;
}

export function hasChangedFields<Fields extends object>(
  base: Partial<Fields>,
  edited: Fields,
): boolean {
  return Object.keys(getChangedFields(base, edited)).length > 0;
}

/** Keeps each field of `edited` that differs from `base`, and takes the rest from `latest`. */
export function rebaseEdits<Fields extends object>(
  edited: Fields,
  base: Partial<Fields>,
  latest: Fields,
): Fields {
  return { ...latest, ...getChangedFields(base, edited) };
}
