export function chunk<Entry>(
  entries: readonly Entry[],
  size: number,
): Entry[][] {
  return Array.from({ length: Math.ceil(entries.length / size) }, (_, index) =>
    entries.slice(index * size, (index + 1) * size),
  );
}

/** The list with `entry` added, or removed if it was there. */
export function toggled<Entry>(
  entries: readonly Entry[],
  entry: Entry,
): Entry[] {
  return entries.includes(entry)
    ? entries.filter(other => other !== entry)
    : [...entries, entry];
}
