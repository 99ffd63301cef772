import { expect, test } from 'vitest';
import { faultRound } from '../support/faults/round';

test(
  'nothing is lost or posted twice under seeded faults',
  { timeout: 180_000 },
  async () => {
    const result = await faultRound('test', { sends: 40, items: 300 });
    expect(result).toMatchObject({
      duplicatePosts: 0,
      unconfirmedPosts: 0,
      lostReplies: 0,
      postedButShownFailed: 0,
      missingItems: 0,
      duplicateItems: 0,
    });
    expect(result.faultySends).toBeGreaterThanOrEqual(12);
    expect(result.delivered).toBeGreaterThanOrEqual(39);
  },
);
