import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import type { InboxControl } from '../standIns/kit';
import type { Remote, RemoteControls } from '../standIns/remote';
import type { DemoAccount } from './audience';

const ANSWER_DELAY_MS = 40 * MINUTE_MS;

/** Puts an account, its posts and its audience on a stand-in platform. */
export async function seedPlatformAccount(
  standIns: RemoteControls,
  { platformKey, threads, ...account }: DemoAccount,
): Promise<void> {
  const platform: Remote<InboxControl> = standIns[platformKey];
  await platform.addAccount(account);
  for (const { post, type, said } of threads) {
    const under =
      post &&
      (await platform.publish(account.handle, post, Date.now() - 25 * DAY_MS));
    for (const [hoursAgo, from, text, answer] of said) {
      const createdAt = Date.now() - hoursAgo * HOUR_MS;
      const [id = ''] = await platform.receive(account.handle, [
        { from, text, type, under, createdAt },
      ]);
      if (answer) {
        await platform.replyElsewhere(
          account.handle,
          id,
          answer,
          createdAt + ANSWER_DELAY_MS,
        );
      }
    }
  }
}
