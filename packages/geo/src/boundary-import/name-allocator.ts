/** Returns a function that shortens each name to `maxLength` and numbers its repetitions. */
export function createNameAllocator(maxLength: number): (name: string) => string {
  const counts = new Map<string, number>();

  /** Never ends in the first half of a surrogate pair. */
  function truncateName(name: string, length: number): string {
    return name
      .slice(0, length)
      .replace(/[\ud800-\udbff]$/, "")
      .trim();
  }

  return (name) => {
    const key = truncateName(name, maxLength);
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    const suffix = count === 1 ? "" : ` (${count})`;
    return truncateName(name, maxLength - suffix.length) + suffix;
  };
}
