import * as v from 'valibot';
import {
  accountTarget,
  erasureRef,
  type Erasure,
} from '../functions/src/erasing/erasures';
import { EmailSchema } from '../src/domain/signInForms';
import { operate } from './operator';

operate(
  'npm run delete-account -- --project ID EMAIL EMAIL',
  async ({ db, auth }, words) => {
    const [email, repeated] = v.parse(v.array(EmailSchema), words);
    if (!email || email !== repeated || words.length > 2) {
      throw new Error('This cannot be undone, so give the same address twice.');
    }
    const { uid, emailVerified } = await auth.getUserByEmail(email);
    const target = accountTarget(uid, email, emailVerified);
    const now = Date.now();
    await erasureRef({ db }, target).set({
      target,
      createdAt: now,
      dueAt: now,
    } satisfies Erasure);
    return `${email} will be deleted by the next sweep, within a minute.`;
  },
);
