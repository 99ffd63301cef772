import type { inboxRoutes } from '../../../src/domain/contract/inbox';
import type { Handlers } from '../api/handler';
import { collectionRef, ignoreLostRace, stamped } from '../store/documents';
import { askPlatform } from './askPlatform';
import { readItem } from './items';
import { assign, moderate, setDone } from './triage';

export const inboxHandlers: Handlers<typeof inboxRoutes> = {
  async 'inbox.markRead'(server, { input }) {
    const snapshot = await collectionRef(server, input.workspaceId, 'items')
      .doc(input.itemId)
      .get();
    if (snapshot.get('state') === 'new') {
      await snapshot.ref
        .update(stamped({ state: 'read' }), {
          lastUpdateTime: snapshot.updateTime,
        })
        .catch(ignoreLostRace);
    }
  },

  'inbox.setDone': setDone,
  'inbox.assign': assign,
  'inbox.moderate': moderate,

  async 'inbox.context'(server, { input }) {
    const item = await readItem(server, input.workspaceId, input.itemId);
    const messages = await askPlatform(server, item.connectionId, inbox =>
      inbox.context(item),
    );
    return {
      messages: messages
        .filter(message => message.externalId !== item.externalId)
        .sort((a, b) => a.createdAt - b.createdAt),
    };
  },
};
