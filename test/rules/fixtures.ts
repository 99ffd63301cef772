import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore';
import { afterAll, beforeAll, beforeEach, expect } from 'vitest';
import { uniqueName } from '../support/names';

export const denied = attempt =>
  expect(attempt).rejects.toMatchObject({ code: 'permission-denied' });
export const allowed = attempt =>
  expect(attempt.then(() => 'allowed')).resolves.toBe('allowed');

export function revision(ownerId, rev) {
  return {
    ownerId,
    rev,
    lastActionId: `action${rev}`,
    updatedAt: serverTimestamp(),
  };
}

/** The real rules, over the workspace `studio` with the users `owner` and `member`. */
export function withRules() {
  let environment;
  const seed = (path, fields) =>
    environment.withSecurityRulesDisabled(context =>
      setDoc(doc(context.firestore(), path), fields),
    );

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-${uniqueName()}`,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
  });
  beforeEach(async () => {
    await environment.clearFirestore();
    await seed('workspaces/studio', {
      ownerId: 'owner',
      memberIds: ['owner', 'member'],
    });
  });
  afterAll(() => environment.cleanup());

  const databases = new Map();
  /** Null is someone signed out. */
  function as(userId) {
    if (!databases.has(userId)) {
      databases.set(
        userId,
        (userId
          ? environment.authenticatedContext(userId)
          : environment.unauthenticatedContext()
        ).firestore(),
      );
    }
    return databases.get(userId);
  }
  return { seed, as };
}
