import fc from 'fast-check';
import * as v from 'valibot';
import { afterEach, expect, test, vi } from 'vitest';
import { entriesByDay, weeksAround } from '../../src/domain/calendar';
import {
  AddressSchema,
  BLANK_CONTENT,
  contentFormSchema,
} from '../../src/domain/contentForm';
import {
  insertLink,
  toggleEmphasis,
  toggleLines,
} from '../../src/domain/formatting';
import { suggestTime, suggestTimeOn } from '../../src/domain/pipeline';
import { withPostResults } from '../../src/domain/posting';
import { postTextOf } from '../../src/domain/postText';
import { clockOf, dayOf, instantOf, weekdayOf } from '../../src/domain/time';
import { clockTime } from '../../src/utils/formatTime';

const zones = fc.constantFrom(
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'America/Los_Angeles',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
);
const minutes = fc
  .integer({ min: 0, max: 525_600 })
  .map(minute => Date.parse('2027-01-01') + minute * 60_000);

afterEach(() => vi.unstubAllEnvs());

test('a post keeps its day and clock time in every zone and season', () => {
  fc.assert(
    fc.property(zones, minutes, fc.nat(6), (zone, time, firstWeekday) => {
      const [day, clock] = [dayOf(time, zone), clockOf(time, zone)];
      expect(day).toBe(
        new Date(time).toLocaleDateString('en-CA', { timeZone: zone }),
      );
      const scheduledAt = instantOf(day, clock, zone);
      expect(clockOf(scheduledAt, zone)).toBe(clock);
      const days = weeksAround(day, firstWeekday).flat();
      expect(weekdayOf(days[0])).toBe(firstWeekday);
      expect(
        entriesByDay([{ scheduledAt, publishedAt: null }], days, zone).get(day),
      ).toHaveLength(1);
      const offered = suggestTimeOn(day, time, zone);
      expect([dayOf(offered, zone), offered >= time]).toEqual([day, true]);
    }),
    { seed: 4, numRuns: 500 },
  );
});

test.each([
  ['America/Santiago', '2027-09-05', '00:00', '01:00'],
  ['America/New_York', '2027-03-14', '02:30', '03:30'],
  ['Europe/Berlin', '2027-03-28', '02:30', '03:30'],
  ['Europe/Berlin', '2027-03-28', '01:30', '01:30'],
  ['Pacific/Auckland', '2027-04-03', '23:30', '23:30'],
])(
  'around a clock change in %s, %s %s is %s that day',
  (zone, day, wanted, clock) => {
    const time = instantOf(day, wanted, zone);
    expect([dayOf(time, zone), clockOf(time, zone)]).toEqual([day, clock]);
  },
);

test('an hour that only the phone’s own zone skips is shown unchanged', () => {
  vi.stubEnv('TZ', 'America/New_York');
  expect(
    clockTime(instantOf('2027-03-14', '02:30', 'Asia/Tokyo'), 'Asia/Tokyo'),
  ).toBe('2:30 AM');
});

test('a missed post is offered its own clock time, across a clock change', () => {
  const [missed, now] = [
    '2027-03-10T09:00-08:00',
    '2027-03-13T12:00-08:00',
  ].map(Date.parse);
  expect(suggestTime(missed, now, 'America/Los_Angeles')).toBe(
    Date.parse('2027-03-14T09:00-07:00'),
  );
});

test.each([
  ['## Kit\n\nA **bold** and *quiet* light', 'Kit\n\nA bold and quiet light'],
  [
    'Three:\n- one\n  - inner\n- two\n\n3. c\n4. d',
    'Three:\n• one\n  • inner\n• two\n\n3. c\n4. d',
  ],
  [
    '[my kit](https://a.example/kit) <https://b.example>',
    'my kit (https://a.example/kit) https://b.example',
  ],
  [
    '#lighting with @_ann_ at https://a.example/_drafts_/x?a=1&copy=2',
    '#lighting with @_ann_ at https://a.example/_drafts_/x?a=1&copy=2',
  ],
  [
    'Q&A: is <b> "bold"? 2 * 3 -- ok\nnext line',
    'Q&A: is <b> "bold"? 2 * 3 -- ok\nnext line',
  ],
  ['See [1]\n\n[1]: https://a.example', 'See [1]\n\n[1]: https://a.example'],
  ['2027.\nWhat a year', '2027.\nWhat a year'],
  ['> quoted\n\nreply', '> quoted\n\nreply'],
])('%j is posted as %j', (markdown, posted) => {
  expect(postTextOf(markdown)).toBe(posted);
});

test('formatting wraps the selection, and a second tap undoes it', () => {
  const typed = { text: 'a loud fan\nhums', selection: { start: 1, end: 7 } };
  const bold = toggleEmphasis(typed, '**');
  expect(bold.text).toBe('a **loud** fan\nhums');
  expect(toggleEmphasis(toggleEmphasis(bold, '*'), '**').text).toBe(
    'a *loud* fan\nhums',
  );
  expect(postTextOf(insertLink(typed, 'https://a.example/x_(y').text)).toBe(
    'a loud (https://a.example/x_(y) fan\nhums',
  );

  const all = { ...typed, selection: { start: 0, end: 15 } };
  expect(toggleEmphasis(toggleEmphasis(all, '**'), '**').text).toBe(typed.text);
  expect(toggleLines(all, '- ').text).toBe('- a loud fan\n- hums');
  expect(toggleLines(toggleLines(typed, '## '), '## ').text).toBe(typed.text);
});

test.each([
  [' video.example/watch?v=1 ', 'https://video.example/watch?v=1'],
  ['', ''],
  ['not a link', false],
  ['mailto:a@b.example', false],
  ['https://', false],
])('the link %j is read as %j', (typed, address) => {
  const { success, output } = v.safeParse(AddressSchema, typed);
  expect(success && output).toBe(address);
});

test('an overdue post can be edited, but nothing is newly planned for the past', () => {
  const saved = {
    ...BLANK_CONTENT,
    title: 'Late',
    stage: 'scheduled',
    scheduledAt: 5,
  };
  const accepts = (before, changes) =>
    v.safeParse(
      contentFormSchema(before, () => 10),
      { ...saved, ...changes },
    ).success;
  expect(accepts(saved, { body: 'More' })).toBe(true);
  expect(accepts(saved, { scheduledAt: 6 })).toBe(false);
  expect(accepts(saved, { scheduledAt: null })).toBe(false);
  expect(accepts({ ...saved, stage: 'draft' }, {})).toBe(false);
});

test.each([
  [['sent', 'sent'], 'published'],
  [['sent', 'rejected'], 'published'],
  [['sent', 'sending'], 'scheduled'],
  [['sent', 'failed'], 'scheduled'],
  [[], 'scheduled'],
])('with posts %j an item is %s', (states, stage) => {
  const posts = states.map(state => ({
    contentId: 'one',
    state,
    createdAt: 1,
  }));
  expect(
    withPostResults([{ id: 'one', stage: 'scheduled' }], posts),
  ).toMatchObject([{ stage }]);
});
