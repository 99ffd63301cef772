import type { Facts } from '../contract/copilot';
import {
  formatChangePercent,
  growthFigures,
  type GrowthFigures,
} from '../figures/growth';
import { replyFigures } from '../figures/inbox';
import { workspaceFigures, type WorkspaceState } from '../figures/workspace';
import { platformOf } from '../platforms';
import { isUnanswered } from '../records/inboxItem';
import { excerpt, formatCount, plural } from '../text';
import { dayOf, MINUTE_MS } from '../time';
import { topQuestions } from '../topQuestions';

const MAX_ACCOUNTS = 15;
const ITEMS_A_STAGE = 6;
const MAX_TOPICS = 5;

function describeFollowers({
  followers,
  change,
  changePercent,
}: GrowthFigures): string | false {
  const trend =
    change === null || changePercent === null
      ? 'with no history to compare yet'
      : `${change < 0 ? 'down' : 'up'} ${formatCount(
          Math.abs(change),
        )} (${formatChangePercent(changePercent)}) in 30 days`;
  return followers !== null && `${plural(followers, 'follower')}, ${trend}`;
}

function describeFigures(state: WorkspaceState): string[] {
  const { growth, accounts, inbox, parts, creatorHealth } =
    workspaceFigures(state);
  const { ratePercent, medianWaitMs } = replyFigures(state.items, state.now);
  const topics: [topic: string, finding: string | false][] = [
    ['Audience', describeFollowers(growth)],
    [
      'Inbox',
      `${plural(
        state.items.filter(isUnanswered).length,
        'message is',
        'messages are',
      )} unanswered, ${formatCount(
        inbox.high,
      )} of them high priority and ${formatCount(
        inbox.staleHigh,
      )} of those older than 48 hours`,
    ],
    ['Creator Health', creatorHealth !== null && `${creatorHealth} of 100`],
    ...Object.values(parts).map(({ label, score, basis }): [string, string] => [
      `${label} score`,
      `${score} of 100. ${basis}`,
    ]),
    [
      'Reply rate',
      ratePercent !== null && `${Math.round(ratePercent)}% in 30 days`,
    ],
    [
      'Median time to reply',
      medianWaitMs !== null &&
        plural(Math.round(medianWaitMs / MINUTE_MS), 'minute'),
    ],
    ...accounts
      .slice(0, MAX_ACCOUNTS)
      .map((account): [string, string | false] => [
        `${platformOf(account.connection.platformKey).name} ${excerpt(
          account.connection.handle,
          80,
        )}`,
        describeFollowers(growthFigures([account])),
      ]),
  ];
  return topics.flatMap(([topic, finding]) =>
    finding ? `${topic}: ${finding}.` : [],
  );
}

function describePipeline({ content, timeZone }: WorkspaceState): string[] {
  return (['scheduled', 'draft', 'idea', 'published'] as const).flatMap(
    stage => {
      const items = content.filter(item => item.stage === stage);
      const ordered =
        stage === 'scheduled'
          ? items.sort((a, b) => (a.scheduledAt ?? 0) - (b.scheduledAt ?? 0))
          : items;
      return ordered
        .slice(0, ITEMS_A_STAGE)
        .map(({ title, scheduledAt }) =>
          stage === 'scheduled' && scheduledAt
            ? `“${title}” is scheduled for ${dayOf(scheduledAt, timeZone)}.`
            : `“${title}” is at the ${stage} stage.`,
        );
    },
  );
}

/** What a model is told about a workspace. Every figure in it is worked out here, never by the model. */
export function factsOf(state: WorkspaceState): Facts {
  return {
    figures: describeFigures(state),
    pipeline: describePipeline(state),
    audienceQuestions: topQuestions(state.items, state.now)
      .slice(0, MAX_TOPICS)
      .map(({ title, items }) => ({
        text: excerpt(title, 200),
        timesAsked: items.length,
      })),
  };
}
