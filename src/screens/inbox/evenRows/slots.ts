/** A row's views, which outlive the row. `key` names the views and `id` the row that they show. */
export type Slot = { key: number; id: string };

/** A row keeps its slot while it is wanted, and a newcomer takes over one that is not. */
export function refill(slots: readonly Slot[], ids: readonly string[]): Slot[] {
  const newcomers = ids.filter(id => !slots.some(slot => slot.id === id));
  const reused = slots.flatMap(slot => {
    const id = ids.includes(slot.id) ? slot.id : newcomers.shift();
    return id === undefined ? [] : { key: slot.key, id };
  });
  const freeKey = Math.max(-1, ...slots.map(slot => slot.key)) + 1;
  return [...reused, ...newcomers.map((id, n) => ({ key: freeKey + n, id }))];
}
