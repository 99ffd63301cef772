import * as v from 'valibot';
import type {
  DraftChange,
  StreamedInput,
} from '../../../src/domain/contract/copilot';
import { unsupportedClaims } from '../../../src/domain/copilot/draftCheck';
import { withoutMarkers } from '../../../src/domain/copilot/citations';
import { AppError } from '../../../src/domain/errors';
import { rankKnowledge } from '../../../src/domain/knowledge/rank';
import { lengthRuleOf, measure } from '../../../src/domain/length';
import { ownWords } from '../../../src/domain/priority';
import type { Connection } from '../../../src/domain/records/connection';
import type { InboxItem } from '../../../src/domain/records/inboxItem';
import type { Reply } from '../../../src/domain/records/reply';
import { composeReply } from '../../../src/domain/replyText';
import { fillSavedReply } from '../../../src/domain/savedReplies';
import { itemIdOf, readItem } from '../inbox/items';
import { currentPlatform } from '../platforms/registry';
import {
  collectionRef,
  recordOf,
  recordsOf,
  requireRecord,
} from '../store/documents';
import { completeAs } from './model/completeAs';
import { malformed } from './model/failures';
import {
  dataLines,
  groundedPrompt,
  SourcesSchema,
  type AiCall,
} from './prompt';
import { saveDraft } from './storedDrafts';

const RECENT_REPLIES = 100;
const VOICE_EXAMPLES = 5;
const QUOTED_CHARACTERS = 3_000;

const DraftSchema = v.strictObject({
  text: v.string(),
  sources: SourcesSchema,
});

const TASK = `Write the creator's reply to AUDIENCE_MESSAGE as plain text, in the language of that message, in at most MAX_CHARACTERS characters.
Sound like the voice notes and PAST_REPLIES. Do not begin with a handle, and put no labels in the text.`;

const CHANGES: Record<DraftChange, string> = {
  shorter: 'Rewrite EARLIER_DRAFT to be clearly shorter.',
  warmer: 'Rewrite EARLIER_DRAFT to be warmer.',
  different: 'Write something different from EARLIER_DRAFT.',
};

async function readThread({ server, workspace }: AiCall, itemId: string) {
  const items = collectionRef(server, workspace.id, 'items');
  const item = await readItem(server, workspace.id, itemId);
  const [connection, parent, recent, platform] = await Promise.all([
    collectionRef(server, workspace.id, 'connections')
      .doc(item.connectionId)
      .get(),
    item.parentUri
      ? items.doc(itemIdOf(item.connectionId, item.parentUri)).get()
      : undefined,
    collectionRef(server, workspace.id, 'replies')
      .orderBy('createdAt', 'desc')
      .limit(RECENT_REPLIES)
      .get(),
    currentPlatform(server, item.platformKey),
  ]);
  const sent = recordsOf<Reply>(recent.docs).filter(
    reply => reply.state === 'sent',
  );
  const before = recordOf<InboxItem>(parent);
  return {
    item,
    platform,
    rule: lengthRuleOf(
      platform,
      requireRecord<Connection>(connection, 'account'),
    ),
    // Nothing more private than this message may shape its reply.
    earlier:
      before &&
      (before.audience === 'public' || before.audience === item.audience)
        ? before.text.slice(0, QUOTED_CHARACTERS)
        : undefined,
    alreadySaid: sent
      .filter(
        reply =>
          reply.inboxItemId === itemId && reply.audience === item.audience,
      )
      .map(reply => reply.body),
    publicReplies: sent
      .filter(reply => reply.audience === 'public' && reply.inboxItemId)
      .map(reply => ({ title: '', body: ownWords(reply.body).slice(0, 500) })),
  };
}

export async function draft(
  call: AiCall,
  { itemId, revise }: StreamedInput<'draft'>,
): Promise<void> {
  const { item, platform, rule, earlier, alreadySaid, publicReplies } =
    await readThread(call, itemId);
  const measured = (text: string) =>
    measure(rule, composeReply(item, text), item.warning);
  const { system, groundingOf } = groundedPrompt(
    call,
    TASK,
    `${item.text}\n${item.subject?.title ?? ''}`,
  );

  async function write(revision: typeof revise) {
    const content = dataLines({
      PAST_REPLIES: rankKnowledge(publicReplies, item.text)
        .slice(0, VOICE_EXAMPLES)
        .map(example => example.body),
      AUDIENCE_MESSAGE: {
        platform: platform.name,
        audience: item.audience,
        under: item.subject?.title,
        earlier,
        from: item.authorName,
        text: item.text.slice(0, QUOTED_CHARACTERS),
      },
      ALREADY_SAID: alreadySaid,
      EARLIER_DRAFT: revision?.text,
      MAX_CHARACTERS: rule.max - measured('').length,
    });
    const answer = await completeAs(call, 'draft', DraftSchema, [
      system,
      {
        role: 'user',
        content: revision
          ? `${content}\n\n${CHANGES[revision.change]}`
          : content,
      },
    ]);
    return {
      ...answer,
      text: fillSavedReply(withoutMarkers(answer.text), item).trim(),
    };
  }

  let written = await write(revise);
  if (measured(written.text).problem) {
    written = await write({ change: 'shorter', text: written.text });
  }
  if (!written.text) {
    throw malformed();
  }
  if (measured(written.text).problem) {
    throw new AppError(
      'unavailable',
      `The AI could not fit a reply within ${platform.name}’s limit. Try again.`,
    );
  }

  const thread = [
    item.text,
    item.authorHandle,
    ...(item.replyMentions ?? []),
    item.subject?.title ?? '',
    earlier ?? '',
    ...alreadySaid,
  ];
  const unsupported = unsupportedClaims(written.text, [
    ...thread,
    ...call.knowledge.map(entry => `${entry.title}\n${entry.body}`),
  ]);
  await saveDraft(call.server, call.workspace.id, call.userId, itemId, {
    body: written.text,
    ai: { ...groundingOf(written.sources), unsupported },
  });
}
