import fc from 'fast-check';
import { expect, test } from 'vitest';
import { unsupportedClaims } from '../../src/domain/copilot/draftCheck';
import { suggestKeywords } from '../../src/domain/knowledge/entryForm';
import { splitIntoEntries } from '../../src/domain/knowledge/importing';
import { rankKnowledge } from '../../src/domain';
import { fillSavedReply, generalizeReply } from '../../src/domain/savedReplies';

const TITLES = [
  'Shipping times',
  'No gambling sponsors',
  'Welches Mikrofonstativ?',
  '照明の選び方',
  'Café opening hours',
  'Настройки камеры',
];

test.each([
  ['would I gamble on this', 1],
  ['gamblng', 1],
  ['Stativ', 2],
  ['おすすめの照明は？', 3],
  ['CAFE', 4],
  ['какая камера', 5],
])('“%s” finds its entry', (query, place) => {
  const ranked = rankKnowledge(
    TITLES.map(title => ({ title, body: '' })),
    query,
  );
  expect(ranked).toHaveLength(TITLES.length);
  expect(ranked[0].title).toBe(TITLES[place]);
});

test('splitting loses nothing but spaces, and every entry fits', () => {
  const piece = fc
    .tuple(
      fc.constantFrom('word ', 'A sentence. ', '\n', '\n\n', '語', '👨‍👩‍👧‍👦', 'x'),
      fc.integer({ min: 1, max: 2_500 }),
    )
    .map(([text, times]) => text.repeat(times));
  fc.assert(
    fc.property(fc.array(piece), pieces => {
      const bodies = splitIntoEntries('notes.txt', pieces.join('')).map(
        entry => entry.body,
      );
      expect(bodies.join('').replace(/\s/g, '')).toBe(
        pieces.join('').replace(/\s/g, ''),
      );
      expect(
        bodies.filter(
          body => !body || body.length > 5_000 || !body.isWellFormed(),
        ),
      ).toEqual([]);
    }),
    { seed: 11, numRuns: 60 },
  );
});

test('long text is split between paragraphs', () => {
  const paragraph = 'One more sentence. '.repeat(150).trim();
  expect(
    splitIntoEntries('media_kit.pdf', `${paragraph}\n\n${paragraph}`),
  ).toEqual([
    { title: 'media kit (1 of 2)', body: paragraph },
    { title: 'media kit (2 of 2)', body: paragraph },
  ]);
});

test.each([
  ['It is 4000 dollars', 'Our fee: $4,000.00', []],
  ['It is $40', 'It costs $400', ['$40']],
  ['It is €400', 'It costs $400', ['€400']],
  ['Use code Maya10 for 10% off', 'MAYA100 gives 10% off', ['Maya10']],
  ['See www.shop.example/kit.', 'https://shop.example/kit/', []],
  ['See shop.example/free', 'https://shop.example/kit', ['shop.example/free']],
  ['Write to me@mail.example or @maya', 'Hi @Maya', ['me@mail.example']],
  ['I film at 40% with LEDs in 4K, e.g. daily', '', []],
])('the draft check of “%s”', (draft, source, flagged) => {
  expect(unsupportedClaims(draft, [source]).map(claim => claim.value)).toEqual(
    flagged,
  );
});

test.each([
  ['Lumora P60 deal, February', ['Lumora P60']],
  ['February sponsor slots', []],
  ['norra sponsorship', ['norra']],
])('keywords for “%s”', (title, keywords) => {
  expect(suggestKeywords(title)).toEqual(keywords);
});

test('a name is filled in as text, and taken out again for the next person', () => {
  expect(
    fillSavedReply('Hi {name}!', { authorName: '@bo@far.example $&' }),
  ).toBe('Hi bo!');
  expect(fillSavedReply('Hi {Name}!', { authorName: '🔥' })).toBe('Hi there!');
  expect(
    generalizeReply('Thanks, Ana. Analytics soon.', { authorName: 'Ana Ruiz' }),
  ).toBe('Thanks, {name}. Analytics soon.');
});
