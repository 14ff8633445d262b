export interface PairingRule<Row, StoredRecord> {
  /** A row pairs with a record that has the same key. A null key pairs with nothing. */
  getKey(item: Row | StoredRecord): string | null;
  isMatch?(row: Row, record: StoredRecord): boolean;
}

/** Pairs the rows of a file one to one with stored records. Each rule gets what the earlier ones left. */
export function pairRows<Row, StoredRecord>(
  rows: Row[],
  records: StoredRecord[],
  rules: PairingRule<NoInfer<Row>, NoInfer<StoredRecord>>[]
) {
  const pairs = new Map<Row, StoredRecord>();
  const unpairedRows = new Set(rows);
  const unpairedRecords = new Set(records);

  for (const { getKey, isMatch = () => true } of rules) {
    const recordsByKey = Map.groupBy(unpairedRecords, (record) => getKey(record));
    recordsByKey.delete(null);

    for (const row of unpairedRows) {
      const candidates = recordsByKey.get(getKey(row)) ?? [];
      const record = candidates.find((candidate) => isMatch(row, candidate));
      if (!record) continue;
      candidates.splice(candidates.indexOf(record), 1);
      pairs.set(row, record);
      unpairedRows.delete(row);
      unpairedRecords.delete(record);
    }
  }
  return { pairs, unpairedRows: [...unpairedRows], unpairedRecords: [...unpairedRecords] };
}
