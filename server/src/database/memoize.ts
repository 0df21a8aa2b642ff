/**
 * Calls create once for each key. Repositories use it to prepare a frequent statement once for each
 * connection, because building a Drizzle query costs more CPU time than running it.
 */
export function memoize<Key extends object, Value>(
  create: (key: Key) => Value,
): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return (key) => {
    const value = values.get(key) ?? create(key);
    values.set(key, value);
    return value;
  };
}
