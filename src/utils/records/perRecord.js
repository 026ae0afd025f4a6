/** Works `derive` out once for each version of a record. A stored record is never changed. */
export function perRecord(derive) {
  const known = new WeakMap();
  return record => {
    let value = known.get(record);
    if (value === undefined) known.set(record, (value = derive(record)));
    return value;
  };
}
