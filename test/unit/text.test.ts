import { expect, test } from 'vitest';
import { measure } from '../../src/domain/length';
import { platformOf } from '../../src/domain/platforms';
import { priorityOf } from '../../src/domain/priority';
import { addedHandles, composeReply } from '../../src/domain/replyText';

const a = count => 'a'.repeat(count);
const longLink = `http://${'b'.repeat(30)}.com/example`;

test.each([
  [a(50), a(55), 105],
  [`${a(76)} ${longLink}`, '', 100],
  [a(76) + longLink, '', 125],
  [`http://example.com/valid?${'#foo?'.repeat(1000)}`, '', 5025],
  [`${a(75)} @alice@${'b'.repeat(30)}.com`, '', 82],
  [`@alice@${'b'.repeat(506)}.com`, '', 517],
  ['🏳️‍⚧️'.repeat(100), '', 100],
  [':blobcat:', '', 9],
  ['hi', 'https://a.co', 14],
])('Mastodon length case %#', (text, warning, length) => {
  expect(measure(platformOf('mastodon').lengthRule, text, warning).length).toBe(
    length,
  );
});

test('Bluesky limits bytes as well as graphemes', () => {
  const problemWith = text =>
    measure(platformOf('bluesky').lengthRule, text).problem;
  expect(problemWith('🎉'.repeat(300))).toBeNull();
  expect(problemWith(a(301))).toBe(
    'Too long by 1 character. The limit is 300.',
  );
  expect(problemWith('👨‍👩‍👧‍👦'.repeat(120))).toBeNull();
  expect(problemWith('👨‍👩‍👧‍👦'.repeat(121))).toMatch(/3,000 bytes/);
});

test.each([
  ['try  Lumora\nP60 today', ['lumora p60'], 'high'],
  ['I like C++ a lot', ['c++'], 'high'],
  ['cafés are nice', ['café'], 'normal'],
  ['私はルモラが好きです', ['ルモラ'], 'high'],
  ['nothing to see', ['', ' '], 'normal'],
  [':blobcat: :blobcat:', [], 'low'],
  ['🏴󠁧󠁢󠁳󠁣󠁴󠁿🇯🇵1️⃣👍🏽', [], 'low'],
  ['¿qué lente usas', [], 'high'],
])('%s with the keywords %j is %s', (text, keywords, priority) => {
  expect(priorityOf({ type: 'comment', text, answered: false }, keywords)).toBe(
    priority,
  );
});

test('a reply carries each needed handle once, and new handles are noticed', () => {
  const item = { replyMentions: ['@bo@far.example', '@cy@far.example'] };
  expect(composeReply(item, ' Yes ')).toBe(
    '@bo@far.example @cy@far.example Yes',
  );
  expect(composeReply(item, 'Yes, @Bo@far.example.')).toBe(
    '@cy@far.example Yes, @Bo@far.example.',
  );
  expect(
    addedHandles(
      item,
      '@bo@far.example ask @di@near.example or me@mail.example',
    ),
  ).toEqual(['@di@near.example']);
});
