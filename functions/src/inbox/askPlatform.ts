import { AppError } from '../../../src/domain/errors';
import { needsReconnect } from '../../../src/domain/records/connection';
import { SECOND_MS } from '../../../src/domain/time';
import { withLease, type Lease } from '../connections/lease';
import type { PlatformInbox } from '../platforms/contract';
import { PlatformError } from '../platforms/errors';
import type { Server } from '../server';

export const WAIT_FOR_SYNC = { waitMs: 10 * SECOND_MS };

/** The account's inbox, unless it is known that the platform would refuse. */
export async function usableInbox(
  server: Server,
  lease: Lease,
): Promise<PlatformInbox> {
  const { status, problem, handle } = lease.connection;
  const { pausedUntil = 0 } = lease.grant;
  if (needsReconnect({ status })) {
    throw new PlatformError(
      status === 'revoked' ? 'revoked' : 'expired',
      problem ?? `Reconnect ${handle}.`,
    );
  }
  if (pausedUntil > server.clock.now()) {
    throw new PlatformError(
      'rateLimited',
      problem ?? 'The platform asked for a pause.',
      pausedUntil,
    );
  }
  const { inbox } = await lease.account();
  if (!inbox) {
    throw new PlatformError('refused', `${handle} has no inbox yet.`);
  }
  return inbox;
}

/** Calls the platform while the user waits. */
export async function askPlatform<Result>(
  server: Server,
  connectionId: string,
  ask: (inbox: PlatformInbox, lease: Lease) => Promise<Result>,
): Promise<Result> {
  const outcome = await withLease(
    server,
    connectionId,
    WAIT_FOR_SYNC,
    async lease => ({
      result: await ask(await usableInbox(server, lease), lease),
    }),
  );
  if (!outcome) {
    throw new AppError(
      'unavailable',
      'The account is busy. Try again in a moment.',
    );
  }
  return outcome.result;
}
