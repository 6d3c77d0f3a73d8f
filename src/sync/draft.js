/** A copy-on-write view of `baseRecords`: a collection keeps its identity until it is changed. */
export function createDraft(baseRecords) {
  const records = { ...baseRecords };
  function getWritableCollection(name) {
    if (records[name] === baseRecords[name]) records[name] = new Map(baseRecords[name]);
    return records[name];
  }
  const getRecord = (name, id) => records[name].get(id);
  const putRecord = (name, record) => getWritableCollection(name).set(record.id, record);

  return {
    records,
    getRecord,
    putRecord,
    getStore: () => records.stores.values().next().value,
    removeRecord: (name, id) => getWritableCollection(name).delete(id),
    /**
     * Applies `changes` to the record `changes.id`. A missing record is created from `defaults`
     * only if `changes` has all `requiredFields`; otherwise it was deleted, and the deletion wins.
     */
    saveRecord(name, changes, requiredFields, defaults = {}) {
      const record = getRecord(name, changes.id);
      if (record || requiredFields.every((field) => field in changes)) {
        putRecord(name, { ...defaults, ...record, ...changes });
      }
    },
  };
}
