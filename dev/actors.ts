import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { grantPlan } from '../functions/src/billing/entitlements';
import { openFirestore } from '../functions/src/store/documents';
import { APP_RETURN_URL } from '../native/releaseSettings';
import { createApi } from '../src/api/client';
import type { Entitlement, Tier } from '../src/domain/records/account';
import { DAY_MS } from '../src/domain/time';
import { functionsUrlOf, originOf, PROJECT_ID } from './ports';
import { currentPorts } from './stack/environment';

export { APP_RETURN_URL };
export const DEMO_PASSWORD = 'demo-password';
const PLAN_LIFE_MS = 365 * DAY_MS;

/** Where an actor's calls go, and the database behind them. */
export type Backend = { functionsUrl: string; db: Firestore };

export function adminApp() {
  const existing = getApps().find(app => app.name === 'stack');
  const app = existing ?? initializeApp({ projectId: PROJECT_ID }, 'stack');
  if (!existing) {
    openFirestore(app);
  }
  return app;
}

export function emulatedBackend(): Backend {
  return {
    functionsUrl: functionsUrlOf(currentPorts()),
    db: getFirestore(adminApp()),
  };
}

export function paidPlan(tier: Tier): Entitlement {
  return {
    tier,
    unlockPurchased: true,
    subscriptionActive: true,
    expiresAt: Date.now() + PLAN_LIFE_MS,
  };
}

async function idTokenOf(email: string): Promise<string> {
  const response = await fetch(
    `${originOf(
      currentPorts().auth,
    )}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=demo-key`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({
        email,
        password: DEMO_PASSWORD,
        returnSecureToken: true,
      }),
    },
  );
  return (await response.json()).idToken;
}

/** Answers a stand-in's consent page, and gives the query that it sends back. */
export async function answerConsent(
  url: string,
  account: string,
  decision = 'allow',
): Promise<string> {
  const response = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams({ account, decision }),
    redirect: 'manual',
  });
  const location = response.headers.get('location');
  if (!location) {
    throw new Error(`The consent page said: ${await response.text()}`);
  }
  return new URL(location).search;
}

type Person = {
  email: string;
  name: string;
  tier?: Tier;
  timeZone?: string;
  emailVerified?: boolean;
};

/** A signed-up user who acts through the real API, for demo data, tests and benchmarks. */
export async function createActor(
  backend: Backend,
  {
    email,
    name,
    tier = 'none',
    timeZone = 'UTC',
    emailVerified = true,
  }: Person,
) {
  const { uid } = await getAuth(adminApp()).createUser({
    email,
    password: DEMO_PASSWORD,
    displayName: name,
    emailVerified,
  });
  const token = await idTokenOf(email);
  const api = createApi(backend.functionsUrl, async () => token);
  if (tier !== 'none') {
    await grantPlan(
      backend,
      uid,
      { tier, expiresAt: Date.now() + PLAN_LIFE_MS },
      Date.now(),
    );
  }
  await api('account.setUp', { timeZone, name });

  return {
    id: uid,
    workspaceId: uid,
    email,
    name,
    token,
    api,
    async connect(
      platformKey: string,
      handle: string,
      workspaceId = uid,
      reconnectId?: string,
    ): Promise<string> {
      const { url } = await api('connections.begin', {
        workspaceId,
        platformKey,
        handle,
        reconnectId,
        returnUrl: APP_RETURN_URL,
      });
      return (
        await api('connections.finish', {
          workspaceId,
          query: await answerConsent(url, handle),
        })
      ).connectionId;
    },
  };
}

export type Actor = Awaited<ReturnType<typeof createActor>>;
