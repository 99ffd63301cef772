import { addWorkspace } from '../../functions/src/workspaces/addWorkspace';
import { uniqueName } from './names';

/** Gives `owner` a second workspace with these members, and returns its id. */
export async function addClientWorkspace(db, owner, members = []) {
  const id = uniqueName();
  const plan = (await db.doc(`entitlements/${owner.id}`).get()).data();
  await db.runTransaction(async transaction =>
    addWorkspace(
      { db, clock: Date },
      transaction,
      { id, name: 'Halden Audio', timeZone: 'UTC', plan },
      { userId: owner.id, name: owner.name, email: owner.email },
    ),
  );
  await db
    .doc(`workspaces/${id}`)
    .update({ memberIds: [owner, ...members].map(person => person.id) });
  return id;
}
