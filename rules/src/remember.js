/** The value of `key` in a Map that serves as a cache of at most `limit` values, oldest out first. */
export function remember(cache, key, limit, compute) {
  const known = cache.get(key);
  if (known !== undefined) return known;
  const value = compute();
  if (cache.size >= limit) cache.delete(cache.keys().next().value);
  cache.set(key, value);
  return value;
}
