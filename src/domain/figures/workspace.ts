import type { Link } from '../links';
import type { Connection, MetricSnapshot } from '../records/connection';
import type { ContentItem } from '../records/contentItem';
import type { InboxItem } from '../records/inboxItem';
import {
  cadenceScore,
  creatorHealth,
  growthScore,
  inboxHealth,
  WEIGHTS,
  type CreatorFigures,
} from '../scores';
import { formatCount, plural } from '../text';
import { dayOf, WEEK_MS } from '../time';
import { cadenceFigures } from './cadence';
import { accountGrowth, formatChangePercent, growthFigures } from './growth';
import { highItems, inboxFigures, staleHighItems } from './inbox';

export type WorkspaceState = {
  now: number;
  timeZone: string;
  connections: readonly Connection[];
  snapshots: readonly MetricSnapshot[];
  items: readonly InboxItem[];
  sponsorKeywords: readonly string[];
  content: readonly ContentItem[];
};

/** A step that would lift a part's score `to` a new one, and Creator Health by `points`. */
export type Advice = { text: string; link: Link; to: number; points: number };
export type HealthPart = {
  label: string;
  score: number;
  weight: number;
  basis: string;
  advice?: Advice;
};

/** What Creator Health would gain if some of its inputs changed. */
export function pointsFor(
  inputs: CreatorFigures,
  changes: Partial<CreatorFigures>,
): number {
  return creatorHealth({ ...inputs, ...changes }) - creatorHealth(inputs);
}

function inboxPart(
  { items, sponsorKeywords, now }: WorkspaceState,
  inbox: ReturnType<typeof inboxFigures>,
  inputs: CreatorFigures,
): HealthPart {
  const { received, answered, staleHigh } = inbox;
  function advise(text: string, link: Link, answers: number): Advice {
    const to = inboxHealth({
      received,
      answered: answered + answers,
      staleHigh: 0,
    });
    return { text, link, to, points: pointsFor(inputs, { inboxHealth: to }) };
  }
  let advice;
  if (staleHigh > 0) {
    const thisWeek = staleHighItems(items, sponsorKeywords, now).filter(
      item => item.createdAt > now - WEEK_MS,
    );
    advice = advise(
      `Answer ${plural(
        staleHigh,
        'high-priority message',
      )} older than 48 hours`,
      'inbox/high',
      thisWeek.length,
    );
  } else if (answered < received) {
    advice = advise(
      `Answer ${plural(received - answered, 'message')} from this week`,
      'inbox/unanswered',
      received - answered,
    );
  }
  const basis =
    received > 0
      ? `${formatCount(answered)} of ${formatCount(received)} answered`
      : 'Nothing to answer this week';
  return {
    label: 'Inbox',
    score: inputs.inboxHealth,
    weight: WEIGHTS.inbox,
    basis,
    advice,
  };
}

function cadencePart(inputs: CreatorFigures): HealthPart {
  const { planned, published } = inputs;
  const full = {
    to: 100,
    points: pointsFor(inputs, { planned: 1, published: 1 }),
  };
  let advice: Advice | undefined;
  if (planned === 0) {
    advice = {
      ...full,
      text: 'Schedule a post, and publish it when it is due',
      link: 'calendar',
    };
  } else if (published < planned) {
    advice = {
      ...full,
      text: `Publish ${plural(planned - published, 'more post')}`,
      link: 'pipeline/scheduled',
    };
  }
  const basis =
    planned > 0
      ? `${formatCount(published)} published, ${formatCount(
          planned,
        )} planned in 14 days`
      : 'Nothing was planned in the last 14 days';
  return {
    label: 'Cadence',
    score: Math.round(cadenceScore(planned, published)),
    weight: WEIGHTS.cadence,
    basis,
    advice,
  };
}

function growthPart(inputs: CreatorFigures): HealthPart {
  const percent = inputs.followerChangePercent;
  const part = {
    label: 'Growth',
    score: Math.round(growthScore(percent)),
    weight: WEIGHTS.growth,
  };
  if (percent === null) {
    return { ...part, basis: 'Still collecting follower counts' };
  }
  const to = Math.round(growthScore(percent + 1));
  const advice: Advice = {
    text: 'Gain another 1% of followers',
    link: 'pipeline',
    to,
    points: pointsFor(inputs, { followerChangePercent: percent + 1 }),
  };
  return {
    ...part,
    basis: `${formatChangePercent(percent)} followers in 30 days`,
    advice: part.score < 100 ? advice : undefined,
  };
}

/** Every score of a workspace, what it rests on, and what would raise it. */
export function workspaceFigures(state: WorkspaceState) {
  const {
    now,
    timeZone,
    connections,
    snapshots,
    items,
    sponsorKeywords,
    content,
  } = state;
  const inbox = inboxFigures(items, sponsorKeywords, now);
  const cadence = cadenceFigures(content, now);
  const accounts = accountGrowth(connections, snapshots, dayOf(now, timeZone));
  const growth = growthFigures(accounts);
  const inputs: CreatorFigures = {
    ...cadence,
    inboxHealth: inboxHealth(inbox),
    followerChangePercent: growth.changePercent,
  };
  return {
    inbox: { ...inbox, high: highItems(items, sponsorKeywords).length },
    cadence,
    growth,
    accounts,
    inputs,
    parts: {
      inbox: inboxPart(state, inbox, inputs),
      cadence: cadencePart(inputs),
      growth: growthPart(inputs),
    },
    /** Null with no account and no content. */
    creatorHealth:
      connections.length + content.length > 0 ? creatorHealth(inputs) : null,
  };
}
export type WorkspaceFigures = ReturnType<typeof workspaceFigures>;
