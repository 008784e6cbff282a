/** Ignores case. For long lists: on Hermes, each `localeCompare` call creates a native collator. */
export function compareText(first: string, second: string): number {
  const firstKey = first.toLowerCase();
  const secondKey = second.toLowerCase();
  if (firstKey === secondKey) return 0;
  return firstKey < secondKey ? -1 : 1;
}
