import { expect } from 'vitest';
import { signUpForCopilot } from '../support/copilot';
import { pdfOf } from '../support/pdf';
import { test } from './fixtures';

async function importer(world) {
  const creator = await signUpForCopilot(
    person => world.signUp({ ...person, tier: 'none' }),
    world,
  );
  return (name, bytes) =>
    creator.ask('extractText', {
      name,
      base64: Buffer.from(bytes).toString('base64'),
    });
}

const TEXT = 'Café “Ünï” 日本 🎉\n\nSecond paragraph';

test('text reads the same however it was saved, and a PDF gives its pages in order, with no plan', async ({
  world,
}) => {
  const read = await importer(world);
  const windows = `\uFEFF${TEXT.replaceAll('\n', ' \r\n')}\r\n`;
  for (const bytes of [
    TEXT,
    TEXT.normalize('NFD'),
    `\u001B[32m${TEXT}\u001B[0m`,
    windows,
    Buffer.from(windows, 'utf16le'),
    Buffer.from(windows, 'utf16le').swap16(),
  ]) {
    expect(await read('NOTES.TXT', bytes)).toEqual({ text: TEXT });
  }
  expect(await read('kit.pdf', pdfOf(['Page one', 'Page two']))).toEqual({
    text: 'Page one\nPage two',
  });
});

test('what was filled in on a PDF is read, beside its label', async ({
  world,
}) => {
  const read = await importer(world);
  const after = '/Subtype/Widget/Rect[120 716 220 732]';
  const before =
    '/Subtype/Widget/Rect[56 718 68 730]/FT/Btn/AP<</N<</Yes null>>>>';
  const below = '/Subtype/Widget/Rect[72 600 220 616]/FT/Tx';
  for (const [field, text] of [
    [`${after}/FT/Tx/T(Text1)/V(900 EUR)`, 'Rate 900 EUR'],
    [`${after}/FT/Tx/T(Text1)`, 'Rate'],
    [`${after}/FT/Tx/T(Hidden)/V(900 EUR)/F 2`, 'Rate'],
    [`${after}/FT/Tx/T(Password)/V(secret)/Ff 8192`, 'Rate'],
    [
      `${after}/FT/Ch/T(Kind)/V(2)/Opt[[(1)(Flat)][(2)(Per view)]]`,
      'Rate Per view',
    ],
    [`${before}/T(Box)/V/Yes`, '[x] Rate'],
    [`${before}/T(Box)/V/Off`, '[ ] Rate'],
    [`${below}/T(Text2)/TU(Notes)/V(No gambling)`, 'Rate\nNotes: No gambling'],
    [
      '/Subtype/FreeText/Rect[120 716 220 732]/Contents(typed on)',
      'Rate typed on',
    ],
  ]) {
    expect(
      await read('form.pdf', pdfOf(['Rate'], { annotations: [field] })),
      field,
    ).toEqual({ text });
  }
});

/** A font in which X, Y and Z are these letters. */
const withLetters = glyphs => ({
  font: `/Encoding<</Differences[88${glyphs}]>>`,
});

test('a file that cannot be imported is refused with its cause', async ({
  world,
}) => {
  const read = await importer(world);
  for (const [name, bytes, cause] of [
    ['old.txt', Buffer.from('Café', 'latin1'), /encoding/],
    ['blank.txt', ' \n', /empty/],
    ['notes.docx', 'PK', /\.docx files cannot be imported/],
    ['long.txt', 'a'.repeat(500_001), /500,000 characters/],
    ['huge.txt', Buffer.alloc(10 * 1024 * 1024 + 3), /10 MB/],
    ['scan.pdf', pdfOf(['']), /scan/],
    ['locked.pdf', pdfOf(['Secret'], { isLocked: true }), /password/],
    ['book.pdf', pdfOf(Array(301).fill('Page')), /301 pages/],
    [
      'arabic.pdf',
      pdfOf(['Rates', 'XYZ'], withLetters('/uni0645/uni0639/uni0646')),
      /Page 2 has right-to-left text/,
    ],
    [
      'hebrew.pdf',
      pdfOf(
        ['We say XYZ to all of our viewers'],
        withLetters('/uni05D1/uni05D5/uni05D8'),
      ),
      /Page 1 has right-to-left text/,
    ],
    [
      'xfa.pdf',
      pdfOf(['Please wait'], {
        catalog: '/AcroForm<</XFA[(template) 5 0 R]>>',
      }),
      /XFA form/,
    ],
    ['fake.pdf', 'hello', /not really a PDF/],
  ]) {
    await expect(read(name, bytes), name).rejects.toThrow(cause);
  }
});
