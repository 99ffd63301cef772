import { extname } from 'node:path';
import { stripVTControlCharacters } from 'node:util';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import type { StreamedInput } from '../../../src/domain/contract/copilot';
import { AppError } from '../../../src/domain/errors';
import { MAX_FILE_CHARACTERS } from '../../../src/domain/knowledge/importing';
import { pdfPages } from './pdf/pdfPages';

const TEXT_ENDINGS = ['', '.txt', '.text', '.md', '.markdown', '.csv'];
const CONTROL_CHARACTERS = /[^\P{Cc}\n\t]|\uFEFF/gu;

const refusal = (message: string) => new AppError('invalid', message);

function checkLength(length: number): void {
  if (length > MAX_FILE_CHARACTERS) {
    throw refusal(
      'That file has too much text. The limit is 500,000 characters.',
    );
  }
}

async function pdfText(bytes: Uint8Array): Promise<string> {
  let text = '';
  for await (const page of pdfPages(bytes)) {
    text += `${page}\n`;
    checkLength(text.length);
  }
  if (!text.trim()) {
    throw refusal(
      'That PDF has no text, so it is probably a scan. Run it through text recognition first.',
    );
  }
  return text;
}

function plainText(bytes: Uint8Array): string {
  const text = legacyHookDecode(bytes);
  if (text.includes('\uFFFD') || text.includes('\0')) {
    throw refusal(
      'That file’s text encoding could not be read. Save it as UTF-8 and try again.',
    );
  }
  return text;
}

export async function extractText({
  name,
  base64,
}: StreamedInput<'extractText'>): Promise<{ text: string }> {
  const bytes = Buffer.from(base64, 'base64');
  const ending = extname(name).toLowerCase();
  const isPdf =
    ending === '.pdf' || bytes.subarray(0, 5).toString() === '%PDF-';
  if (!isPdf && !TEXT_ENDINGS.includes(ending)) {
    throw refusal(
      `${ending} files cannot be imported. Choose a text or PDF file.`,
    );
  }

  const raw = isPdf ? await pdfText(new Uint8Array(bytes)) : plainText(bytes);
  const text = stripVTControlCharacters(raw)
    .replace(/\r\n?/g, '\n')
    .replace(CONTROL_CHARACTERS, '')
    .split('\n')
    .map(line => line.trimEnd())
    .join('\n')
    .normalize()
    .trim();
  checkLength(text.length);
  if (!text) {
    throw refusal('That file is empty.');
  }
  return { text };
}
