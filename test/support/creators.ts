import { createActor } from '../../dev/actors';
import { recordsOf } from '../../functions/src/store/documents';
import { composeReply } from '../../src/domain/replyText';
import { newId } from '../../src/utils/newId';
import { uniqueHandle, uniqueName } from './names';

/** A signed-up Pro user, with shortcuts for arranging and reading their workspace. */
export async function createCreator(backend, standIns, person = {}) {
  const actor = await createActor(backend, {
    email: `${uniqueName()}@demo.test`,
    name: 'Maya Okoro',
    tier: 'pro',
    ...person,
  });
  const collection = (name, workspaceId = actor.workspaceId) =>
    backend.db.collection(`workspaces/${workspaceId}/${name}`);

  return {
    ...actor,
    collection,

    /** A collection's live records, newest first. */
    async stored(name, workspaceId?) {
      return recordsOf((await collection(name, workspaceId).get()).docs).sort(
        (a, b) => b.createdAt - a.createdAt,
      );
    },

    /** Makes an account on a stand-in, writes `messages` to it and connects it. */
    async addAccount(
      platformKey,
      messages = [],
      { workspaceId, ...traits } = {},
    ) {
      const account = {
        handle: uniqueHandle(platformKey),
        name: 'Frame & Field',
        ...traits,
      };
      await standIns[platformKey].addAccount(account);
      const ids = await standIns[platformKey].receive(account.handle, messages);
      return {
        handle: account.handle,
        ids,
        connectionId: await actor.connect(
          platformKey,
          account.handle,
          workspaceId,
        ),
      };
    },

    /** The input of `replies.send`, as the confirm sheet would make it. */
    confirm(item, typed, overrides = {}) {
      const {
        id: itemId,
        connectionId,
        audience,
        warning,
        lastReplyId = null,
      } = item;
      return {
        workspaceId: actor.workspaceId,
        replyId: newId(),
        itemId,
        connectionId,
        audience,
        warning,
        afterReplyId: lastReplyId,
        body: composeReply(item, typed),
        ...overrides,
      };
    },
  };
}
