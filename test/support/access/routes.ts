import { APP_RETURN_URL } from '../../../dev/actors';
import { STREAMED_ROUTES } from '../../../src/domain/contract/copilot';
import { stamped } from '../../../functions/src/store/documents';
import { newId } from '../../../src/utils/newId';
import { NO_FACTS } from '../copilot';
import { A_POST } from '../team';

/** One body that every route accepts, since each takes only the fields that it knows. */
async function inputFor(
  world,
  name,
  { lead, member, workspaceId, connectionId, item, contentId },
) {
  const replyId = newId();
  const place = (collection, id) =>
    lead.collection(collection, workspaceId).doc(id);
  const text = { connectionId, body: 'Hello', audience: 'public' };
  if (/^approvals\.(approve|reject|withdraw)$/.test(name)) {
    await place('replies', replyId).set(
      stamped({
        ...text,
        inboxItemId: item.id,
        authorUserId: member.id,
        state: 'pending_approval',
        createdAt: 1,
      }),
    );
  }
  const sendsReply = name === 'replies.send' || name === 'approvals.approve';
  const message = sendsReply ? await place('items', item.id).get() : undefined;
  return {
    ...text,
    workspaceId,
    replyId,
    contentId,
    itemId: item.id,
    itemIds: [item.id],
    afterReplyId: message?.get('lastReplyId') ?? null,
    sourceBody: A_POST.body,
    assigneeId: member.id,
    userId: member.id,
    documentId: contentId,
    actionId: replyId,
    requestId: replyId,
    reportId: replyId,
    collection: 'content',
    comment: 'Shorter',
    done: false,
    moderation: 'hidden',
    name: 'notes.txt',
    base64: btoa('Some notes'),
    email: 'someone@demo.test',
    timeZone: 'UTC',
    platformKey: 'youtube',
    returnUrl: APP_RETURN_URL,
    query: '?state=unknown&code=unknown',
    store: 'apple',
    provider: world.server.ai.provider,
    reason: 'Something else',
    text: 'An answer',
    createdAt: 1,
    voiceNotes: 'Calm',
    question: 'What next?',
    title: 'Launch',
    history: [],
    facts: NO_FACTS,
    wasAsked: true,
  };
}

/** The HTTP status that this caller gets from a route. */
export async function statusOf(world, name, { person, team }) {
  const response = await fetch(
    `${world.functionsUrl}/${
      name in STREAMED_ROUTES ? 'copilot' : 'api'
    }/${name}`,
    {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(person && { authorization: `Bearer ${person.token}` }),
      },
      body: JSON.stringify(await inputFor(world, name, team)),
    },
  );
  await response.text();
  return String(response.status);
}
