import type { AiStatus } from '../../../src/domain/contract/copilot';
import type { Server } from '../server';
import { profileRef } from '../workspaces/queries';

/** Consent names a provider, so changing the provider asks everyone again. */
export async function aiStatusOf(
  { db, ai }: Server,
  userId: string,
): Promise<AiStatus> {
  const profile = await profileRef({ db }, userId).get();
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
  await profileRef({ db }, userId).update({ aiConsent: provider });
}
