import fc from 'fast-check';
import { expect, test } from 'vitest';
import { axisMarks, followerTrend } from '../../src/domain/figures/growth';
import { audienceTimes, replyFigures } from '../../src/domain/figures/inbox';
import { workspaceFigures } from '../../src/domain/figures/workspace';
import {
  proposeMission,
  trackAction,
  withAction,
} from '../../src/domain/mission';
import { addDaysTo, DAY_MS, HOUR_MS } from '../../src/domain/time';

const now = Date.parse('2027-03-18T12:00Z');
const ago = days => now - days * DAY_MS;
const item = (age, fields = {}) => ({
  type: 'comment',
  text: 'Nice one',
  state: 'new',
  done: false,
  createdAt: ago(age),
  ...fields,
});
const post = (id, stage, age) => ({
  id,
  title: id,
  ownerId: 'me',
  stage,
  createdAt: ago(age),
  scheduledAt: stage === 'idea' ? null : ago(age),
  publishedAt: stage === 'published' ? ago(age) : null,
});

/** `followers` holds each platform's counts by their age in days. */
function stateOf({ followers = {}, ...records }) {
  const state = {
    now,
    timeZone: 'UTC',
    userId: 'me',
    isOwner: true,
    items: [],
    content: [],
    replies: [],
    knowledge: [],
    sponsorKeywords: ['lumora'],
    connections: Object.keys(followers).map(id => ({
      id,
      platformKey: id,
      status: 'active',
    })),
    snapshots: Object.entries(followers).flatMap(([connectionId, counts]) =>
      Object.entries(counts).map(([age, count]) => ({
        connectionId,
        date: addDaysTo('2027-03-18', -age),
        followers: count,
        posts: 1,
      })),
    ),
    ...records,
  };
  return { ...state, figures: workspaceFigures(state) };
}

test('every score stays within 0 to 100, and no advice lowers one', () => {
  const age = fc.integer({ min: -5, max: 40 });
  const counts = fc.dictionary(fc.nat(40).map(String), fc.option(fc.nat(1e7)));
  const records = fc.record({
    items: fc.array(
      fc
        .tuple(
          age,
          fc.record({
            text: fc.constantFrom('Why?', 'Nice'),
            state: fc.constantFrom('new', 'answered', 'failed'),
            done: fc.boolean(),
          }),
        )
        .map(made => item(...made)),
      { maxLength: 200, size: 'max' },
    ),
    content: fc.array(
      fc
        .tuple(fc.constantFrom('idea', 'draft', 'scheduled', 'published'), age)
        .map(made => post('a', ...made)),
    ),
    followers: fc.record({ youtube: counts, bluesky: counts }),
  });
  fc.assert(
    fc.property(records, generated => {
      const state = stateOf(generated);
      const parts = Object.values(state.figures.parts);
      const scores = [
        state.figures.creatorHealth,
        ...parts.map(({ score }) => score),
      ];
      expect(
        scores.filter(
          score => !(Number.isInteger(score) && score >= 0 && score <= 100),
        ),
      ).toEqual([]);
      expect(parts.filter(({ score, advice }) => advice?.to < score)).toEqual(
        [],
      );
      expect(
        proposeMission(state).filter(action => trackAction(action, state).done),
      ).toEqual([]);
    }),
    { seed: 6, numRuns: 200 },
  );
});

test('Inbox Health leaves out Done items, and counts stale ones of any age', () => {
  const items = [
    item(1, { state: 'answered' }),
    item(1, { text: 'Why?' }),
    item(3, { text: 'Why?', done: true }),
    item(9, { text: 'Lumora here' }),
    item(9, { state: 'answered' }),
  ];
  const { inbox, parts } = stateOf({ items }).figures;
  expect(inbox).toEqual({ received: 2, answered: 1, staleHigh: 1, high: 2 });
  expect(parts.inbox).toMatchObject({ score: 48, advice: { to: 50 } });
});

test.each([
  [
    'an account that joins',
    { bluesky: { 9: 500, 0: 500 }, mastodon: { 1: 900, 0: 900 } },
  ],
  [
    'missing days',
    { bluesky: { 9: 500, 5: 500, 0: 500 }, mastodon: { 9: 900, 2: 900 } },
  ],
  [
    'a count that becomes hidden',
    { bluesky: { 9: 500, 0: 500 }, youtube: { 9: 700, 5: 800, 0: null } },
  ],
  ['a count that is shown again', { youtube: { 9: 700, 5: null, 0: 700 } }],
  [
    'a rounded count that tips over',
    { youtube: { 9: 48_200, 5: 48_300, 0: 48_300 } },
  ],
  [
    'a rounded count that loses a digit',
    { youtube: { 9: 100_000, 0: 99_900 } },
  ],
])('%s is neither growth nor loss', (_, followers) => {
  const { growth, accounts } = stateOf({ followers }).figures;
  expect(growth.change).toBe(0);
  expect(
    new Set(followerTrend(accounts).map(point => point.followers)),
  ).toEqual(new Set([growth.followers]));
});

test('growth compares each connected account with its own earliest count of 30 days', () => {
  const followers = {
    youtube: { 31: 10, 30: 48_000, 0: 49_000 },
    bluesky: { 10: 2_000, 0: 2_500 },
    mastodon: { 0: 7 },
  };
  expect(stateOf({ followers }).figures.growth).toMatchObject({
    followers: 51_507,
    change: 1_500,
    changePercent: 3,
  });
  expect(
    stateOf({ followers, connections: [{ id: 'mastodon' }] }).figures.parts
      .growth,
  ).toMatchObject({
    score: 50,
    basis: expect.stringContaining('Still collecting'),
  });
});

test.each([
  [
    [1_000_001, 1_000_003],
    [1_000_001, 1_000_002, 1_000_003],
  ],
  [
    [58_500, 60_840],
    [58_000, 59_000, 60_000, 61_000],
  ],
  [
    [7, 7],
    [6, 7, 8],
  ],
  [
    [0, 0],
    [0, 1, 2],
  ],
])('the axis for %j is %j', (values, marks) => {
  expect(axisMarks(values)).toEqual(marks);
});

test('reply figures and audience times cover 30 days, in the workspace’s zone', () => {
  const answered = (age, hours) =>
    item(age, { state: 'answered', answeredAt: ago(age) + hours * HOUR_MS });
  const items = [
    answered(1, 1),
    answered(2, 4),
    item(3),
    item(4),
    item(4, { done: true }),
    answered(31, 99),
  ];
  expect(replyFigures(items, now)).toMatchObject({
    ratePercent: 50,
    medianWaitMs: 2.5 * HOUR_MS,
  });
  // Noon in UTC is 6 AM in Denver on the Sunday that its clocks change.
  expect(audienceTimes(items, now, 'America/Denver').busiest).toEqual({
    weekday: 0,
    block: 2,
    count: 2,
  });
});

test.each([
  [
    'Reconnect @maya',
    { connections: [{ id: 'c', handle: '@maya', status: 'expired' }] },
    { connections: [{ id: 'c', status: 'active' }] },
  ],
  [
    'Publish “Late”',
    { content: [post('Late', 'scheduled', 2)] },
    { content: [post('Late', 'scheduled', -2)] },
  ],
  [
    'Retry your reply to Ana',
    {
      items: [item(1, { id: 'i', authorName: 'Ana' })],
      replies: [{ id: 'r', inboxItemId: 'i', state: 'failed', updatedAt: 1 }],
    },
    { replies: [{ id: 'r', state: 'sent' }] },
  ],
  [
    'Answer 1 priority message',
    { items: [item(3, { type: 'dm' })] },
    { items: [item(1.9, { type: 'dm' })], now: ago(-0.4) },
  ],
  [
    'Answer 1 message from this week',
    { items: [item(1)] },
    { items: [item(-0.1)], now: ago(-0.2) },
  ],
  [
    'Schedule a post by Sunday',
    {},
    { content: [post('Soon', 'scheduled', -3)] },
  ],
  [
    'Draft “Old”',
    { content: [post('Old', 'idea', 5)] },
    { content: [post('Old', 'draft', 5)] },
  ],
])('the mission asks “%s”, and ticks it off', (text, before, after) => {
  const [asking, later] = [before, after].map(records =>
    stateOf({ followers: { bluesky: {} }, ...records }),
  );
  const action = proposeMission(asking).find(
    proposed => proposed.text === text,
  );
  expect([asking, later].map(state => trackAction(action, state).done)).toEqual(
    [false, true],
  );
});

test('a mission holds three actions of different kinds, and none for an empty workspace', () => {
  const content = [
    post('A', 'scheduled', 3),
    post('B', 'scheduled', 2),
    post('C', 'idea', 9),
    { ...post('Theirs', 'scheduled', 9), ownerId: 'them' },
  ];
  expect(proposeMission(stateOf({ content })).map(({ text }) => text)).toEqual([
    'Publish “A”',
    'Schedule a post by Sunday',
    'Draft “C”',
  ]);
  expect(proposeMission(stateOf({}))).toEqual([]);
});

test('an action is added once, and a fourth replaces a done or a chosen one', () => {
  const [a, b, c, d] = [...'abcd'].map(id => ({ id, done: false }));
  expect(withAction([a], b)).toEqual([a, b]);
  expect(withAction([a, b], b)).toEqual([a, b]);
  expect(withAction([a, { ...b, done: true }, c], d)).toEqual([a, d, c]);
  expect(withAction([a, b, c], d)).toBeUndefined();
  expect(withAction([a, b, c], d, 'c')).toEqual([a, b, d]);
});
