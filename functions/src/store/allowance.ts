import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { AppError } from '../../../src/domain/errors';
import type { Server } from '../server';
import { hashId } from './documents';

export type Allowance = {
  /** What is counted, and for whom. */
  key: string;
  limit: number;
  windowMs: number;
};

/** Counts one use. An increment needs no transaction, so busy callers never wait on each other. */
export async function isWithinAllowance(
  { db, clock }: Server,
  { key, limit, windowMs }: Allowance,
): Promise<boolean> {
  const window = Math.floor(clock.now() / windowMs);
  const ref = db.collection('allowances').doc(hashId(key, String(window)));
  await ref.set(
    {
      used: FieldValue.increment(1),
      expireAt: Timestamp.fromMillis((window + 1) * windowMs),
    },
    { merge: true },
  );
  return (await ref.get()).get('used') <= limit;
}

export async function spendAllowance(
  server: Server,
  allowance: Allowance,
  refusal: string,
): Promise<void> {
  if (!(await isWithinAllowance(server, allowance))) {
    throw new AppError(
      'rateLimited',
      refusal,
      allowance.windowMs - (server.clock.now() % allowance.windowMs),
    );
  }
}
