import { expect } from 'vitest';
import { indexesUsedBy, undeclared } from '../support/indexCheck';
import { startPhone } from '../support/phone';
import { startWorld } from '../support/world';
import { SOON, test } from './fixtures';

test('the index check tells a declared query from an undeclared one', async ({
  world,
  creator,
}) => {
  await creator.api('sync.summary', {});
  const used = await indexesUsedBy(world.projectId);
  const onItems = used.find(index => index.collectionGroup === 'items');
  expect(undeclared(used)).toEqual([]);
  expect(undeclared([{ ...onItems, collectionGroup: 'elsewhere' }])).toEqual([
    'elsewhere (COLLECTION): done ASCENDING, state ASCENDING',
  ]);
});

test('a sync writes about once for each new item, three times when idle, and a phone is billed apart', async ({
  onTestFinished,
}) => {
  const world = await startWorld({}, { isMetered: true });
  onTestFinished(() => world.stop());
  const creator = await world.signUp();
  const { handle } = await creator.addAccount(
    'mastodon',
    Array.from({ length: 240 }, (_, n) => ({ text: `Mention ${n}` })),
  );

  const first = await world.meter.cost(world.runTasks);
  expect(first.server.writes).toBeGreaterThan(240);
  expect(first.server.writes).toBeLessThanOrEqual(240 * 1.05);

  const requestsBefore = world.standIns.traffic.requests(handle).length;
  const idle = await world.meter.cost(() => world.sweepAfter(120_000));
  expect(idle).toMatchObject({ server: { writes: 3 }, client: { reads: 0 } });
  expect(world.standIns.traffic.requests(handle)).toHaveLength(
    requestsBefore + 2,
  );

  const opening = await world.meter.cost(async () => {
    const phone = await startPhone(world, creator);
    await expect.poll(() => phone.copy.isCaughtUp(), SOON).toBe(true);
    await phone.stop();
  });
  expect(opening.client.reads).toBeGreaterThanOrEqual(240);
});
