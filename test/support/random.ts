import { createHash } from 'node:crypto';

/** The same seed gives the same choices. */
export function seededRandom(seed) {
  let drawn = 0;
  const next = () =>
    createHash('sha256').update(`${seed}/${drawn++}`).digest().readUInt32BE() /
    2 ** 32;
  const below = limit => Math.floor(next() * limit);
  return {
    below,
    chance: share => next() < share,
    pick: choices => choices[below(choices.length)],
  };
}
