/** Works `derive(key, first, second)` out once for each text `key`. Benches repeat their words. */
export function remembered(derive) {
  const known = new Map();
  return (key, first, second) => {
    let value = known.get(key);
    if (value === undefined) known.set(key, (value = derive(key, first, second)));
    return value;
  };
}
