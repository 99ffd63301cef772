import isEqual from 'fast-deep-equal';
import {
  doc,
  runTransaction,
  serverTimestamp,
  Timestamp,
} from 'firebase/firestore';
import { unreachable } from '../../api/client';
import type { RouteName } from '../../domain/contract';
import { AppError } from '../../domain/errors';
import { MAX_TITLE_LENGTH, TOMBSTONE_LIFE_MS } from '../../domain/limits';
import { traitsOf } from '../../domain/records/collections';
import type { Runtime } from '../runtime';
import type { Action, Write } from './action';
import type { Diverted } from './Outbox';

const COPY_SUFFIX = ' (conflicting copy)';
const REFUSED_CODES: unknown[] = ['permission-denied', 'invalid-argument'];

type Fields = Record<string, unknown>;

/** Another phone's edit matters only if it set one of the same fields to something else. */
function clashes({ base, changes }: Write, current: Fields): boolean {
  return Object.keys(changes ?? base ?? {}).some(
    field =>
      !isEqual(current[field], base?.[field]) &&
      !isEqual(current[field], changes?.[field]),
  );
}

function asCopy(fields: Fields): Fields {
  const { title } = fields;
  return typeof title === 'string'
    ? {
        ...fields,
        title:
          title.slice(0, MAX_TITLE_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX,
      }
    : fields;
}

function writeDocument(
  { db }: Runtime,
  ownerId: string,
  action: Action,
  write: Write,
): Promise<Diverted | undefined> {
  const refTo = (id: string) =>
    doc(db, 'workspaces', action.workspaceId, write.collection, id);
  const revision = (previous?: Fields) => ({
    ownerId,
    rev: Number(previous?.rev ?? 0) + 1,
    lastActionId: action.id,
    updatedAt: serverTimestamp(),
  });
  const whole = { ...write.base, ...write.changes };

  return runTransaction(
    db,
    async transaction => {
      const ref = refTo(write.documentId);
      const current = (await transaction.get(ref)).data();
      const live = current?.deleted ? undefined : current;
      if (current?.lastActionId === action.id) {
        return undefined;
      }

      if (live && clashes(write, live)) {
        // A deletion yields to an edit, and a record that exists is not created twice.
        if (
          !write.changes ||
          !write.base ||
          traitsOf(write.collection).firstWriteWins
        ) {
          return {};
        }
        const copy = await transaction.get(refTo(action.id));
        if (!copy.exists()) {
          transaction.set(copy.ref, { ...asCopy(whole), ...revision() });
        }
        return { copyId: copy.id };
      }
      if (write.changes) {
        transaction.set(ref, {
          ...(live ?? whole),
          ...write.changes,
          ...revision(current),
        });
      } else if (live) {
        transaction.set(ref, {
          deleted: true,
          expireAt: Timestamp.fromMillis(Date.now() + TOMBSTONE_LIFE_MS),
          ...revision(current),
        });
      }
    },
    { maxAttempts: 1 },
  );
}

const isRefusal = (error: unknown) =>
  REFUSED_CODES.includes((error as { code?: string }).code);

/** Does an action once. A repeat of the same action is harmless. */
export async function perform(
  runtime: Runtime,
  userId: string,
  action: Action,
): Promise<Diverted | undefined> {
  const { operation } = action;
  if (operation.kind === 'call') {
    await runtime.api(operation.route as RouteName, operation.input as never);
    return undefined;
  }
  // Without a session the rules would refuse it for good, when it only needs to wait.
  await runtime.session.getToken(false);
  const write = () => writeDocument(runtime, userId, action, operation);
  return (
    write()
      // Rules also refuse a revision that another phone took a moment ago.
      .catch(error => (isRefusal(error) ? write() : Promise.reject(error)))
      .catch(error => {
        throw isRefusal(error)
          ? new AppError(
              'forbidden',
              'This could not be saved. It may belong to someone else now.',
            )
          : unreachable();
      })
  );
}
