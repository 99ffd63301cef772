import { seedOwned } from '../../dev/demo/ownedDocuments';
import { newId } from '../../src/utils/newId';
import { addClientWorkspace } from './clientWorkspace';

export const A_POST = {
  title: 'Launch',
  body: 'The **H3** is here',
  notes: '',
  platforms: ['mastodon'],
  stage: 'draft',
  scheduledAt: null,
  publishedAt: null,
  publishedUrl: null,
};

/** An Elite lead and a member, in a client's workspace with one message and one post by the member. */
export async function startTeam(world, people = {}) {
  const lead = people.lead ?? (await world.signUp({ tier: 'elite' }));
  const member =
    people.member ?? (await world.signUp({ tier: 'none', name: 'Leo Park' }));
  const workspaceId = await addClientWorkspace(world.db, lead, [member]);
  const { handle, connectionId } = await lead.addAccount(
    'mastodon',
    [{ text: 'Can I buy a spare clip?', from: 'Omar Bello' }],
    { workspaceId },
  );
  await world.runTasks();
  const stored = name => lead.stored(name, workspaceId);
  const [item] = await stored('items');
  const [contentId] = await seedOwned(
    world,
    { id: member.id, workspaceId },
    'content',
    [A_POST],
  );

  async function submit(route, fields, by) {
    const input = { workspaceId, connectionId, replyId: newId(), ...fields };
    await by.api(route, input);
    return input;
  }
  return {
    lead,
    member,
    workspaceId,
    connectionId,
    item,
    contentId,
    stored,
    submitReply: (body, overrides = {}, by = member) =>
      submit(
        'approvals.submitReply',
        { itemId: item.id, body, ...overrides },
        by,
      ),
    submitPost: (sourceBody = A_POST.body) =>
      submit(
        'approvals.submitPost',
        { contentId, sourceBody, body: sourceBody.replaceAll('*', '') },
        member,
      ),
    approve: (submitted, overrides = {}) =>
      lead.api('approvals.approve', {
        ...submitted,
        audience: 'public',
        afterReplyId: null,
        ...overrides,
      }),
    /** What the platform holds once every task has run. */
    async posted() {
      await world.runTasks();
      return world.standIns.mastodon.posted(handle).map(post => post.text);
    },
  };
}
