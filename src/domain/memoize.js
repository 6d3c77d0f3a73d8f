/** Caches `compute(record)` for as long as the immutable `record` is alive. */
export function memoizeByRecord(compute) {
  const cache = new WeakMap();
  return (record) => {
    if (!cache.has(record)) cache.set(record, compute(record));
    return cache.get(record);
  };
}
