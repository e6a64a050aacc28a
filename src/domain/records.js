export function findRecord(records, id) {
  return records.find((record) => record.id === id);
}

/** Returns a copy of `records` with `changes` applied to one record. Every other record keeps its identity. */
export function patchRecord(records, id, changes) {
  return records.map((record) => (record.id === id ? { ...record, ...changes } : record));
}

export function indexById(records) {
  const recordsById = new Map();
  for (const record of records) recordsById.set(record.id, record);
  return recordsById;
}

export function groupRecords(records, getKey) {
  const groups = new Map();
  for (const record of records) {
    const key = getKey(record);
    const group = groups.get(key);
    if (group) group.push(record);
    else groups.set(key, [record]);
  }
  return groups;
}

/** By code unit, which for ISO 8601 UTC timestamps is chronological. */
export function compareStrings(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Caches `compute(source)` for as long as `source`, an immutable record or array, is reachable. */
export function memoizeByIdentity(compute) {
  const cache = new WeakMap();
  return (source) => {
    let result = cache.get(source);
    if (result === undefined) {
      result = compute(source);
      cache.set(source, result);
    }
    return result;
  };
}
