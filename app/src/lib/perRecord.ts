/** Remembers what was derived from a record for as long as it lives. Records are replaced, never changed. */
export function perRecord<R extends object, T>(derive: (record: R) => T): (record: R) => T {
  const derived = new WeakMap<R, T>();
  return record => {
    if (!derived.has(record)) derived.set(record, derive(record));
    return derived.get(record) as T;
  };
}
