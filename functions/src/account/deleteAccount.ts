import { AppError } from '../../../src/domain/errors';
import { MINUTE_MS, SECOND_MS } from '../../../src/domain/time';
import type { Call } from '../api/handler';
import { deleteLogin } from '../erasing/eraseAccount';
import { accountTarget, beginErasure } from '../erasing/erasures';
import type { Server } from '../server';
import { seal } from '../store/vault';
import { emailOf } from '../workspaces/joining';

const RECENT_SIGN_IN_MS = 5 * MINUTE_MS;

export async function deleteAccount(
  server: Server,
  { user, input: { appleCode } }: Call<'account.delete'>,
): Promise<void> {
  // A refreshed token keeps the `auth_time` of the sign-in that began its session.
  if (server.clock.now() - user.auth_time * SECOND_MS > RECENT_SIGN_IN_MS) {
    throw new AppError('confirmAgain', 'Sign in again to delete your account.');
  }
  await beginErasure(server, {
    ...accountTarget(user.uid, emailOf(user), user.email_verified),
    sealedAppleCode: appleCode && seal(server, user.uid, appleCode),
  });
  await deleteLogin(server, user.uid);
}
