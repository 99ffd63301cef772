import { expect, test } from 'vitest';
import { placesOf } from '../../src/screens/inbox/evenRows/places';
import { refill } from '../../src/screens/inbox/evenRows/slots';
import { seededRandom } from '../support/random';

const ROW_HEIGHT = 116;
const IDS = Array.from({ length: 30 }, (_, n) => `i${n}`);

test('rows lie end to end, and an offset finds the row that covers it', () => {
  const random = seededRandom('places');
  for (let round = 0; round < 50; round++) {
    const rows = IDS.filter(() => random.chance(0.8)).map(id => ({ id }));
    const heights = new Map(
      IDS.filter(() => random.chance(round / 50)).map(id => [
        id,
        random.below(500),
      ]),
    );
    const places = placesOf(rows, ROW_HEIGHT, heights);

    let top = 0;
    rows.forEach((row, index) => {
      const height = Math.max(ROW_HEIGHT, heights.get(row.id) ?? 0);
      expect(places.topOf(index)).toBe(top);
      expect([top, top + height - 0.5].map(places.indexAt)).toEqual([
        index,
        index,
      ]);
      top += height;
    });
    expect(places.topOf(rows.length)).toBe(top);
    expect(places.indexAt(-80)).toBe(0);
  }
});

test('a row keeps its views while it stays, and no views are made while others are free', () => {
  const random = seededRandom('slots');
  let before = [];
  for (let round = 0; round < 200; round++) {
    const start = random.below(IDS.length);
    const ids = IDS.slice(start, start + 11).filter(() => random.chance(0.8));
    const after = refill(before, ids);
    const keys = after.map(slot => slot.key);

    expect(after.map(slot => slot.id).sort()).toEqual(ids.toSorted());
    expect(new Set(keys).size).toBe(ids.length);
    expect(after).toEqual(
      expect.arrayContaining(before.filter(slot => ids.includes(slot.id))),
    );
    expect(before.filter(slot => keys.includes(slot.key))).toHaveLength(
      Math.min(before.length, ids.length),
    );
    before = after;
  }
});
