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
    ['fake.pdf', 'hello', /not really a PDF/],
  ]) {
    await expect(read(name, bytes), name).rejects.toThrow(cause);
  }
});
