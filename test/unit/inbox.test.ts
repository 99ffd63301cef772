import { expect, test } from 'vitest';
import {
  countChoices,
  narrow,
  nextToAnswer,
} from '../../src/domain/inboxFilter';
import { DAY_MS } from '../../src/domain/time';
import { topQuestions } from '../../src/domain/topQuestions';

const NOW = 100 * DAY_MS;

function inboxOf(...entries) {
  const usual = {
    authorName: 'Someone',
    authorHandle: '@someone',
    platformKey: 'youtube',
    type: 'comment',
    audience: 'public',
    state: 'new',
    done: false,
    text: 'Hello',
  };
  return entries.map((entry, place) => ({
    ...usual,
    id: `i${place}`,
    createdAt: NOW - place,
    ...(typeof entry === 'string' ? { text: entry } : entry),
  }));
}
const idsOf = items => items.map(item => item.id);

test.each([
  ['creme CAFE', 'Café crème'],
  ['strasse', 'Straße'],
  ['οδοσ', 'ΟΔΌΣ'],
  ['istanbul', 'İstanbul'],
  ['ガイド', 'ｶﾞｲﾄﾞです'],
  ['شكرا', 'شُكْراً'],
  ['한국', '한국어'],
  ["it's", 'It’s'],
  ['(a+', 'sum (a+b)'],
])('searching for %s finds %s', (typed, text) => {
  expect(
    idsOf(narrow(inboxOf('Unrelated', text, { authorName: text }), {}, typed)),
  ).toEqual(['i1', 'i2']);
});

test('facets combine, and each is counted under the others', () => {
  const items = inboxOf(
    {},
    { type: 'reply' },
    { platformKey: 'bluesky', type: 'reply' },
    { platformKey: 'bluesky', type: 'reply', done: true },
  );
  const chosen = { platform: ['youtube'], type: ['reply'] };
  expect(idsOf(narrow(items, chosen))).toEqual(['i1']);
  expect([
    ...countChoices(items, { view: 'unanswered', chosen }, 'platform', []),
  ]).toEqual([
    ['youtube', 1],
    ['bluesky', 1],
  ]);
});

test('the next item is the nearest older one that awaits a reply, and then the newest', () => {
  const items = inboxOf(
    {},
    {},
    { sending: true },
    { done: true },
    { state: 'answered' },
    {},
  );
  expect(nextToAnswer(items, items[1]).id).toBe('i5');
  expect(nextToAnswer(items, items[5]).id).toBe('i0');
});

test('this week’s public questions are grouped by topic, the largest first', () => {
  const items = inboxOf(
    'Which overhead arm is that?',
    'How loud is the light’s fan at full power?',
    'Can you hear the light’s fan on a lav mic?',
    'Will that overhead arm hold a 2 kg camera?',
    'Is the fan on that light quiet enough for voiceover?',
    'Where do you live?',
    'The light’s fan is loud.',
    { text: 'Is the light’s fan loud?', audience: 'private' },
    { text: 'Is the light’s fan loud?', createdAt: NOW - 8 * DAY_MS },
  );
  expect(topQuestions(items, NOW).map(group => idsOf(group.items))).toEqual([
    ['i1', 'i2', 'i4'],
    ['i0', 'i3'],
    ['i5'],
  ]);
});
