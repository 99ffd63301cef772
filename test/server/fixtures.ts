import { test as base } from 'vitest';
import { connectedAccount, syncedAccount } from '../support/accounts';
import { startPhone } from '../support/phone';
import { startWorld } from '../support/world';

export const SOON = { timeout: 30_000, interval: 25 };

export const test = base.extend({
  world: async ({}, use) => {
    const world = await startWorld();
    await use(world);
    await world.stop();
  },
  creator: async ({ world }, use) => use(await world.signUp()),
  /** Connects an account for `creator`, and leaves its first sync queued. */
  connected: async ({ world, creator }, use) =>
    use((...details) => connectedAccount(world, creator, ...details)),
  synced: async ({ world, creator }, use) =>
    use((...details) => syncedAccount(world, creator, ...details)),
  openPhone: async ({ world }, use) => {
    const phones = [];
    await use(async (creator, options) => {
      const phone = await startPhone(world, creator, options);
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map(phone => phone.stop()));
  },
});
