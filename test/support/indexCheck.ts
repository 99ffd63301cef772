import assert from 'node:assert/strict';
import { appendFileSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { originOf, PROJECT_ID } from '../../dev/ports';
import { stackFolder } from '../../dev/stack/emulators';
import { currentPorts } from '../../dev/stack/environment';

const projectList = () =>
  path.join(stackFolder(currentPorts()), 'projects.txt');

/** Has a project's queries included in the check that ends the run. */
export function checkIndexesOf(projectId) {
  appendFileSync(projectList(), `${projectId}\n`);
}

/** The indexes that production would need for the queries that a project has run. The emulator needs none. */
export async function indexesUsedBy(projectId) {
  const response = await fetch(
    `${originOf(
      currentPorts().firestore,
    )}/emulator/v1/projects/${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  assert.equal(response.status, 200, 'The emulator gave no index report.');
  const { reports = [] } = await response.json();
  return reports.map(({ index }) => ({
    collectionGroup: index.name.match(/collectionGroups\/([^/]+)/)[1],
    queryScope: index.queryScope,
    fields: index.fields.filter(field => field.fieldPath !== '__name__'),
  }));
}

export function undeclared(used) {
  const { indexes, fieldOverrides } = JSON.parse(
    readFileSync('firestore.indexes.json', 'utf8'),
  );
  const singles = fieldOverrides.flatMap(
    ({ collectionGroup, fieldPath, indexes: modes }) =>
      modes.map(({ queryScope, ...mode }) => ({
        collectionGroup,
        queryScope,
        fields: [{ fieldPath, ...mode }],
      })),
  );
  const keyOf = ({ collectionGroup, queryScope, fields }) =>
    `${collectionGroup} (${queryScope}): ${fields
      .map(field => `${field.fieldPath} ${field.order ?? field.arrayConfig}`)
      .join(', ')}`;
  const declared = new Set([...indexes, ...singles].map(keyOf));
  return [...new Set(used.map(keyOf))].filter(key => !declared.has(key));
}

export async function checkIndexes({ isWholeSuite }) {
  checkIndexesOf(PROJECT_ID);
  const used = [];
  for (const projectId of readFileSync(projectList(), 'utf8')
    .trim()
    .split('\n')) {
    used.push(...(await indexesUsedBy(projectId)));
  }
  assert.ok(
    !isWholeSuite || used.length > 0,
    'The emulator reported no queries.',
  );
  const missing = undeclared(used);
  assert.ok(
    missing.length === 0,
    `The tests ran queries that need these in firestore.indexes.json:\n${missing.join(
      '\n',
    )}`,
  );
}
