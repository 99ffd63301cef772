import * as v from 'valibot';
import type { StreamedInput } from '../../../src/domain/contract/copilot';
import { withoutMarkers } from '../../../src/domain/copilot/citations';
import { usesOnlyFiguresFrom } from '../../../src/domain/copilot/figures';
import { AppError } from '../../../src/domain/errors';
import { MAX_TITLE_LENGTH } from '../../../src/domain/limits';
import {
  ACTION_PLACES,
  BRIEF_ID,
  type Insight,
} from '../../../src/domain/records/copilot';
import { DAY_MS } from '../../../src/domain/time';
import type { Server } from '../server';
import { isWithinAllowance } from '../store/allowance';
import {
  collectionRef,
  hashId,
  stamped,
  tombstone,
  type Written,
} from '../store/documents';
import { completeAs } from './model/completeAs';
import { malformed } from './model/failures';
import {
  dataLines,
  factLines,
  groundedPrompt,
  SourcesSchema,
  topicsIn,
  type AiCall,
} from './prompt';

const MAX_SUGGESTIONS = 5;
const CARD_IDS = ['insight-1', 'insight-2', 'insight-3'];

const IdeasSchema = v.strictObject({
  ideas: v.array(v.strictObject({ title: v.string(), outline: v.string() })),
  sources: SourcesSchema,
});
const BriefSchema = v.strictObject({
  headline: v.string(),
  summary: v.string(),
  actions: v.array(
    v.strictObject({
      title: v.string(),
      reason: v.string(),
      place: v.picklist(ACTION_PLACES),
    }),
  ),
  sources: SourcesSchema,
});
const CardsSchema = v.strictObject({
  cards: v.array(v.strictObject({ title: v.string(), text: v.string() })),
});

function titled<Entry extends { title: string }>(entries: Entry[]): Entry[] {
  const kept = entries
    .map(entry => ({
      ...entry,
      title: withoutMarkers(entry.title).trim().slice(0, MAX_TITLE_LENGTH),
    }))
    .filter(entry => entry.title);
  if (kept.length === 0) {
    throw malformed();
  }
  return kept.slice(0, MAX_SUGGESTIONS);
}

export async function ideas(
  call: AiCall,
  { title, body, facts }: StreamedInput<'ideas'>,
) {
  const task =
    "Suggest three content ideas in the creator's voice, each a title and a short outline. Build on POST if it says anything, prefer what the audience asks about, and repeat nothing in PIPELINE.";
  const { system, groundingOf } = groundedPrompt(
    call,
    task,
    `${title}\n${body}\n${topicsIn(facts)}`,
  );
  const answer = await completeAs(call, 'ideas', IdeasSchema, [
    system,
    {
      role: 'user',
      content: `${factLines(facts)}\n${dataLines({ POST: { title, body } })}`,
    },
  ]);
  return {
    ideas: titled(answer.ideas).map(idea => ({
      ...idea,
      outline: withoutMarkers(idea.outline),
    })),
    ...groundingOf(answer.sources),
  };
}

export async function brief(
  call: AiCall,
  { workspaceId, facts }: StreamedInput<'brief'>,
): Promise<void> {
  const task =
    "Write the creator's operating brief for today: a one-sentence headline, a two-sentence summary, and three to five specific actions, the most valuable first. Give each its reason from the data, and the place in the app where it is done.";
  const { system, groundingOf } = groundedPrompt(call, task, topicsIn(facts));
  const answer = await completeAs(call, 'brief', BriefSchema, [
    system,
    { role: 'user', content: factLines(facts) },
  ]);
  // The same advice keeps its id in a new brief, so it is never added twice.
  const actions = new Map(
    titled(answer.actions).map(action => [
      hashId(action.title),
      { ...action, reason: withoutMarkers(action.reason) },
    ]),
  );
  await collectionRef(call.server, workspaceId, 'insights')
    .doc(BRIEF_ID)
    .set(
      stamped<Written<Insight>>({
        workspaceId,
        kind: 'brief',
        title: withoutMarkers(answer.headline),
        text: withoutMarkers(answer.summary),
        actions: [...actions].map(([id, action]) => ({ ...action, id })),
        ...groundingOf(answer.sources),
        createdAt: call.server.clock.now(),
      }),
    );
}

export async function insights(
  call: AiCall,
  { workspaceId, facts }: StreamedInput<'insights'>,
): Promise<void> {
  const { server } = call;
  const task =
    'Put the two or three most useful things in FIGURES into plain language, each a short title and one or two sentences. Copy figures exactly as given, in digits. Do not round them or work out new ones.';
  const { system } = groundedPrompt(
    {
      ...call,
      knowledge: call.knowledge.filter(
        entry => entry.category === 'brand_rule',
      ),
    },
    task,
    '',
  );
  const answer = await completeAs(call, 'insights', CardsSchema, [
    system,
    { role: 'user', content: dataLines({ FIGURES: facts.figures }) },
  ]);
  const cards = titled(answer.cards).filter(({ title, text }) =>
    usesOnlyFiguresFrom(facts.figures, `${title}\n${text}`),
  );
  if (cards.length === 0) {
    throw new AppError(
      'unavailable',
      'The AI used figures that are not yours, so its insights were dropped. Try again.',
    );
  }
  const batch = server.db.batch();
  const createdAt = server.clock.now();
  CARD_IDS.forEach((id, place) => {
    const card = cards[place];
    batch.set(
      collectionRef(server, workspaceId, 'insights').doc(id),
      card
        ? stamped<Written<Insight>>({
            ...card,
            workspaceId,
            kind: 'insight',
            actions: [],
            citations: [],
            createdAt,
          })
        : tombstone(server),
    );
  });
  await batch.commit();
}

/** Unasked, insights are written at most once a day, however many phones open Analytics. */
export async function areInsightsDue(
  server: Server,
  workspaceId: string,
): Promise<boolean> {
  const first = await collectionRef(server, workspaceId, 'insights')
    .doc(CARD_IDS[0] as string)
    .get();
  const isStale = server.clock.now() - (first.get('createdAt') ?? 0) >= DAY_MS;
  return (
    isStale &&
    isWithinAllowance(server, {
      key: `insights/${workspaceId}`,
      limit: 1,
      windowMs: DAY_MS,
    })
  );
}
