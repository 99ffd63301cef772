import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { fieldOverrides } from '../../firestore.indexes.json';
import { releaseSettings } from '../../functions/src/releaseSettings';
import { COLLECTION_NAMES } from '../../src/domain/records/collections';

function textUnder(folder: string, ending: string): string {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter(file => file.endsWith(ending))
    .map(file => readFileSync(`${folder}/${file}`, 'utf8'))
    .join('\n');
}

test('the server needs two settings, and names the one that is missing', () => {
  const PUBLIC_URL = 'https://pages.invalid';
  const TOKEN_KEY = Buffer.alloc(32).toString('base64');
  expect(() => releaseSettings({})).toThrow(/^Set PUBLIC_URL to /);
  expect(() => releaseSettings({ PUBLIC_URL })).toThrow(/^Set TOKEN_KEY to /);
  expect(releaseSettings({ PUBLIC_URL, TOKEN_KEY }).publicUrl).toBe(PUBLIC_URL);
});

test('the manual names every setting that the server reads', () => {
  const manual = textUnder('docs', '.md');
  const names = [
    ...textUnder('functions/src', '.ts').matchAll(/\(\s*env,\s*'(\w+)'/g),
  ].map(([, name]) => name);
  expect(names).toContain('TOKEN_KEY');
  expect(names.filter(name => !manual.includes(`\`${name}\``))).toEqual([]);
});

test('whatever can expire has a TTL policy', () => {
  // Their connection's tombstone stands for these.
  const leaveNoTombstone = ['items', 'snapshots'];
  const expiring = [
    ...COLLECTION_NAMES.filter(name => !leaveNoTombstone.includes(name)),
    ...['allowances', 'invitations', 'quotas', 'signIns'],
  ];
  const withPolicy = fieldOverrides
    .filter(({ ttl, fieldPath }) => ttl && fieldPath === 'expireAt')
    .map(({ collectionGroup }) => collectionGroup);
  expect(expiring.filter(name => !withPolicy.includes(name))).toEqual([]);
});
