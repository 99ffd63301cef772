import type { AiStatus } from '../../../src/domain/contract/copilot';
import type { Server } from '../server';

/** Consent names a provider, so changing the provider asks everyone again. */
export async function aiStatusOf(
  { db, ai }: Server,
  userId: string,
): Promise<AiStatus> {
  const profile = await db.collection('users').doc(userId).get();
  return {
    provider: ai?.provider ?? null,
    hasConsented: !!ai && profile.get('aiConsent') === ai.provider,
  };
}

export async function recordConsent(
  { db }: Pick<Server, 'db'>,
  userId: string,
  provider: string | null,
): Promise<void> {
  await db.collection('users').doc(userId).update({ aiConsent: provider });
}
