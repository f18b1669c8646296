export interface SectionHeader<Key> {
  type: 'header';
  key: Key;
  rowCount: number;
}

export interface SectionRow<Row> {
  type: 'row';
  row: Row;
  isFirst: boolean;
  isLast: boolean;
}

export type SectionItem<Key, Row> = SectionHeader<Key> | SectionRow<Row>;

/** Flattens rows into headers and rows for a virtualized list, in order of first appearance. */
export function groupIntoSections<Key, Row>(
  rows: readonly Row[],
  getKey: (row: Row) => Key,
): SectionItem<Key, Row>[] {
  const rowsByKey = new Map<Key, Row[]>();
  for (const row of rows) {
    const key = getKey(row);
    const sectionRows = rowsByKey.get(key) ?? [];
    sectionRows.push(row);
    rowsByKey.set(key, sectionRows);
  }
  return [...rowsByKey].flatMap(([key, sectionRows]): SectionItem<Key, Row>[] => [
    { type: 'header', key, rowCount: sectionRows.length },
    ...sectionRows.map((row, index) => ({
      type: 'row' as const,
      row,
      isFirst: index === 0,
      isLast: index === sectionRows.length - 1,
    })),
  ]);
}
