/** Makes each key's value on first use. `made` lists them in that order. */
export function registry<Value>(
  make: (key: string, position: number) => Value,
): {
  made: Value[];
  get: (key: string) => Value;
} {
  const byKey = new Map<string, Value>();
  const made: Value[] = [];
  function get(key: string): Value {
    let value = byKey.get(key);
    if (value === undefined) {
      value = make(key, made.length);
      byKey.set(key, value);
      made.push(value);
    }
    return value;
  }
  return {made, get};
}
