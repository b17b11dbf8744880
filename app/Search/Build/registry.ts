/** Makes each key's value on first use. `made` lists them in that order. */
export function registry<Value>(
  make: (key: string, position: number) => Value,
): {
  made: Value[];
  get: (key: string) => Value;
} {
  // On Hermes, an object finds a short text sooner than a Map does.
  const byKey = Object.create(null) as Record<string, Value | undefined>;
  const made: Value[] = [];
  return {
    made,
    get: key => (byKey[key] ??= made[made.length] = make(key, made.length)),
  };
}
