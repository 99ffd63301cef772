import type { Subject } from '../../../src/domain/records/inboxItem';

const TITLE_CHARACTERS = 80;

/** A post has no title, so its first line stands in for one. */
export function postSubject(id: string, text: string, url?: string): Subject {
  const firstLine = Array.from(text.trim().split('\n')[0] ?? '');
  const title =
    firstLine.slice(0, TITLE_CHARACTERS).join('') +
    (firstLine.length > TITLE_CHARACTERS ? '…' : '');
  return { id, kind: 'post', title: title || 'Your post', url };
}
