type Keyed = { id: string };
export type Places = ReturnType<typeof placesOf>;

/** Where rows lie when each is `rowHeight` tall, bar the few in `heights`. */
export function placesOf(
  rows: readonly Keyed[],
  rowHeight: number,
  heights: ReadonlyMap<string, number>,
) {
  const heightOf = ({ id }: Keyed) => Math.max(rowHeight, heights.get(id) ?? 0);
  const tall =
    heights.size === 0
      ? []
      : rows.flatMap((row, index) =>
          heights.has(row.id)
            ? { index, extra: heightOf(row) - rowHeight }
            : [],
        );

  const topOf = (index: number) =>
    tall.reduce(
      (top, row) => (row.index < index ? top + row.extra : top),
      index * rowHeight,
    );

  function indexAt(offset: number): number {
    let evenOffset = offset;
    for (const { index, extra } of tall) {
      const top = index * rowHeight;
      evenOffset -= Math.min(extra, Math.max(0, evenOffset - top));
    }
    return Math.max(0, Math.floor(evenOffset / rowHeight));
  }

  return { count: rows.length, rowHeight, heightOf, topOf, indexAt };
}
