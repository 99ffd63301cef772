import { afterAll, beforeAll, describe } from 'vitest';
import { answerConsent } from '../../dev/actors';
import { loadAdapter } from '../../functions/src/platforms/registry';
import { INBOX_PLATFORMS, uniqueHandle } from '../support/names';
import { platformContract } from '../support/platformContract';
import { startWorld } from '../support/world';

let world;
beforeAll(async () => {
  world = await startWorld();
});
afterAll(() => world.stop());

describe.each(INBOX_PLATFORMS)('%s stand-in', platformKey => {
  platformContract(async () => {
    const platform = world.standIns[platformKey];
    const handle = uniqueHandle(platformKey);
    platform.addAccount({ handle });
    const under = platform.publish(handle, 'My desk');
    return {
      handle,
      adapter: await loadAdapter(world.server, platformKey),
      consent: async url =>
        new URLSearchParams(
          await answerConsent(world.server.outbound.locate(url).href, handle),
        ),
      audienceReplies: text => platform.receive(handle, [{ text, under }])[0],
      audienceDeletes: id => platform.remove(handle, id),
      settle() {},
    };
  });
});
