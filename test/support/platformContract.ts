import { expect, test } from 'vitest';
import { composeReply } from '../../src/domain/replyText';
import { newId } from '../../src/utils/newId';

/** Signs in through the consent page and opens the account, as the server does. */
export async function signInTo({ adapter, handle, consent }) {
  const { url, pending } = await adapter.beginSignIn(handle);
  const keeper = await adapter.finishSignIn(pending, await consent(url));
  const reopen = () =>
    adapter.open({
      credentials: keeper.credentials,
      save: async credentials => {
        keeper.credentials = credentials;
      },
    });
  return { ...reopen(), reopen };
}

export async function readAll(inbox, from = null) {
  const all = { items: [], ownReplies: [], cursor: from };
  for await (const { items, ownReplies, cursor } of inbox.fetchSince(from)) {
    all.items.push(...items);
    all.ownReplies.push(...ownReplies);
    all.cursor = cursor;
  }
  return all;
}

export function outgoingTo(item, typed) {
  return {
    id: newId(),
    body: composeReply(item, typed),
    audience: item.audience,
    createdAt: Date.now(),
    parent: item,
  };
}

/**
 * What every inbox platform must do, whether it is a stand-in or the real thing.
 * `arrange` gives a new account, and ways to act on the platform from outside.
 */
export function platformContract(arrange) {
  test('signs in through the consent page and names the account', async () => {
    const platform = await arrange();
    expect(await (await signInTo(platform)).profile()).toMatchObject({
      handle: platform.handle,
      accountId: expect.any(String),
      followers: expect.any(Number),
    });
  });

  test('reads what the audience wrote, letter for letter, and later finds what is new', async () => {
    const platform = await arrange();
    const { inbox } = await signInTo(platform);
    const first = await platform.audienceReplies('Q&A: is <b> "bold"?');
    const { items, cursor } = await readAll(inbox);
    expect(items).toMatchObject([
      {
        externalId: first,
        text: 'Q&A: is <b> "bold"?',
        audience: 'public',
        subject: { title: 'My desk' },
      },
    ]);

    const second = await platform.audienceReplies('And another thing');
    expect(
      (await readAll(inbox, cursor)).items.map(item => item.externalId),
    ).toContain(second);
  });

  test('posts a reply, finds it again, and reports it as the answer and not as an item', async () => {
    const platform = await arrange();
    const { inbox } = await signInTo(platform);
    await platform.audienceReplies('Which lens?');
    const {
      items: [item],
      cursor,
    } = await readAll(inbox);
    const outgoing = outgoingTo(item, 'The 35 mm 🎉');

    expect(await inbox.findPosted(outgoing)).toEqual([]);
    const posted = await inbox.post(outgoing);
    await platform.settle();

    expect(await inbox.findPosted(outgoing)).toEqual([posted]);
    const later = await readAll(inbox, cursor);
    expect(later.ownReplies).toMatchObject([
      { externalId: posted.externalId, answers: [item.externalId] },
    ]);
    expect(later.items.map(({ externalId }) => externalId)).not.toContain(
      posted.externalId,
    );
    expect(
      (await inbox.context(item)).map(({ externalId }) => externalId),
    ).toContain(posted.externalId);
  });

  test('refuses a reply to something deleted', async () => {
    const platform = await arrange();
    const { inbox } = await signInTo(platform);
    const id = await platform.audienceReplies('Soon gone');
    const {
      items: [item],
    } = await readAll(inbox);
    await platform.audienceDeletes(id);
    await expect(inbox.post(outgoingTo(item, 'Hello'))).rejects.toMatchObject({
      kind: 'refused',
      message: expect.stringContaining('deleted'),
    });
  });

  test('loses access once it has revoked its token', async () => {
    const account = await signInTo(await arrange());
    await account.revoke();
    await expect(account.reopen().profile()).rejects.toMatchObject({
      kind: expect.stringMatching(/revoked|expired/),
    });
  });
}
