/** Makes a second call with the same key join the one under way. */

export const joining = <Args extends unknown[], T>(
  work: (...args: Args) => Promise<T>,
  keyOf: (first: Args[0]) => unknown = first => first,
): ((...args: Args) => Promise<T>) => {
  const underWay = new Map<unknown, Promise<T>>();
  return (...args) => {
    const key = keyOf(args[0]);
    const call =
      underWay.get(key) ?? work(...args).finally(() => underWay.delete(key));
    underWay.set(key, call);
    return call;
  };
};
