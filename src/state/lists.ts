/** A copy of `records` with one of them changed. */
export const withChanged = <Item extends { id: string }>(
  records: Item[],
  id: string,
  fields: Partial<Item>,
): Item[] => records.map((record) => (record.id === id ? { ...record, ...fields } : record));

export const findById = <Item extends { id: string }>(
  records: Item[],
  id: string | null | undefined,
): Item | undefined => records.find((record) => record.id === id);
