export type Fields = Readonly<Record<string, unknown>>;

/** A save, with the record as the person saw it. A new record has no `before`. */
export type Edit<Saved extends Fields = Fields> = Saved & { readonly before?: Saved };

/** The fields whose values are not the record's. */
export function changesTo(record: Fields, fields: Fields): Fields {
  const changed = Object.entries(fields).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(record[name]),
  );
  return Object.fromEntries(changed);
}

export function differsFrom(record: Fields, fields: Fields = {}): boolean {
  return Object.keys(changesTo(record, fields)).length > 0;
}

/** Whether a save would undo a change that its author has not seen. Two like saves do not clash. */
export function wouldOverwrite(record: Fields, { before, ...fields }: Edit): boolean {
  return differsFrom(record, before) && differsFrom(record, fields);
}
