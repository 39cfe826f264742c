/** Makes a value on first use, so that a command which marks nothing loads nothing. */
export function lazy<Value>(make: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= make());
}
