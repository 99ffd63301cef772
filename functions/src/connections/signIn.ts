import { Timestamp } from 'firebase-admin/firestore';
import { AppError } from '../../../src/domain/errors';
import { MINUTE_MS } from '../../../src/domain/time';
import type { Call } from '../api/handler';
import { currentPlatform, loadAdapter } from '../platforms/registry';
import type { Server } from '../server';
import { hashId, ignoreLostRace } from '../store/documents';
import { seal, unseal } from '../store/vault';
import { readOwnedConnections, requireRoom } from './accountLimit';
import { revokeUnlessShared } from './disconnect';
import { saveConnection } from './saveConnection';

const SIGN_IN_LIFE_MS = 15 * MINUTE_MS;

type SignIn = {
  userId: string;
  workspaceId: string;
  platformKey: string;
  returnUrl: string;
  sealed: string;
  expireAt: Timestamp;
};

export function signInRef({ db }: Server, state: string) {
  return db.collection('signIns').doc(hashId(state));
}

async function requireOffered(server: Server, platformKey: string) {
  const { status, name } = await currentPlatform(server, platformKey);
  if (status === 'coming_soon') {
    throw new AppError('refused', `${name} cannot be connected yet.`);
  }
}

export async function beginSignIn(
  server: Server,
  { user, workspace, input }: Call<'connections.begin'>,
) {
  const { platformKey, returnUrl, reconnectId, handle = '' } = input;
  if (!server.appReturnUrls.includes(returnUrl)) {
    throw new AppError(
      'invalid',
      'That return address does not belong to the app.',
    );
  }
  await requireOffered(server, platformKey);
  requireRoom(
    workspace,
    await readOwnedConnections(server, workspace.ownerId),
    reconnectId,
  );

  const { url, state, pending } = await (
    await loadAdapter(server, platformKey)
  ).beginSignIn(handle);
  const ref = signInRef(server, state);
  await ref.create({
    userId: user.uid,
    workspaceId: workspace.id,
    platformKey,
    returnUrl,
    sealed: seal(server, ref.id, pending),
    expireAt: Timestamp.fromMillis(server.clock.now() + SIGN_IN_LIFE_MS),
  } satisfies SignIn);
  return { url: server.outbound.locate(url).href };
}

/** A sign-in works once, and only for whoever began it, so a forwarded link attaches nothing. */
async function redeem(
  server: Server,
  state: string,
  userId: string,
  workspaceId: string,
) {
  const snapshot = await signInRef(server, state).get();
  const signIn = snapshot.data() as SignIn | undefined;
  const isValid =
    signIn?.userId === userId &&
    signIn.workspaceId === workspaceId &&
    signIn.expireAt.toMillis() > server.clock.now();
  if (
    !isValid ||
    !(await snapshot.ref
      .delete({ lastUpdateTime: snapshot.updateTime })
      .catch(ignoreLostRace))
  ) {
    throw new AppError(
      'invalid',
      'That sign-in has expired or was started by someone else. Connect again.',
    );
  }
  return {
    platformKey: signIn.platformKey,
    pending: unseal(server, snapshot.id, signIn.sealed),
  };
}

export async function finishSignIn(
  server: Server,
  { user, workspace, input }: Call<'connections.finish'>,
) {
  const returned = new URLSearchParams(input.query);
  const { platformKey, pending } = await redeem(
    server,
    returned.get('state') ?? '',
    user.uid,
    workspace.id,
  );
  if (!returned.has('code')) {
    throw /denied|cancel/.test(returned.get('error') ?? '')
      ? new AppError(
          'cancelled',
          'Sign-in was cancelled. Nothing was connected.',
        )
      : new AppError(
          'refused',
          'The platform could not finish the sign-in. Nothing was connected.',
        );
  }

  await requireOffered(server, platformKey);
  const adapter = await loadAdapter(server, platformKey);
  const signedIn = await adapter.finishSignIn(pending, returned);
  const profile = await adapter
    .open({
      credentials: signedIn.credentials,
      save: async credentials => {
        signedIn.credentials = credentials;
      },
    })
    .profile();
  const connectionId = await saveConnection(server, workspace, {
    platformKey,
    profile,
    ...signedIn,
  }).catch(async error => {
    if (error instanceof AppError) {
      // The refusal is what the user needs to hear, whether or not the platform takes its token back.
      await revokeUnlessShared(
        server,
        { platformKey, accountId: profile.accountId },
        signedIn.credentials,
      ).catch(() => {});
    }
    throw error;
  });
  await server.enqueue({
    kind: 'sync',
    connectionIds: [connectionId],
    cause: 'due',
  });
  return { connectionId, handle: profile.handle };
}
