/** Runs `compute` once for each first argument, which must determine the other arguments. */
export function memoizeByObject<Key extends object, Rest extends unknown[], Result>(
  compute: (key: Key, ...rest: Rest) => Result
): (key: Key, ...rest: Rest) => Result {
  const results = new WeakMap<Key, Result>();
  return (key, ...rest) => {
    let result = results.get(key);
    if (result === undefined) {
      result = compute(key, ...rest);
      results.set(key, result);
    }
    return result;
  };
}

/** Calls `create` on first use only, so that its result keeps one identity. */
export function deferCreation<Result>(create: () => Result): () => Result {
  let result: Result | undefined;
  return () => (result ??= create());
}
