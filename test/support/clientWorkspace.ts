import {
  addWorkspace,
  putMember,
} from '../../functions/src/workspaces/addWorkspace';
import { uniqueName } from './names';

/** Gives `owner` a second workspace with these members, and returns its id. */
export async function addClientWorkspace(db, owner, members = []) {
  const id = uniqueName();
  const plan = (await db.doc(`entitlements/${owner.id}`).get()).data();
  const server = { db, clock: Date };
  const listed = ({ id: userId, name, email }) => ({ userId, name, email });
  await db.runTransaction(async transaction => {
    addWorkspace(
      server,
      transaction,
      { id, name: 'Halden Audio', timeZone: 'UTC', plan },
      listed(owner),
    );
    members.forEach(member =>
      putMember(server, transaction, {
        ...listed(member),
        workspaceId: id,
        role: 'member',
      }),
    );
  });
  await db
    .doc(`workspaces/${id}`)
    .update({ memberIds: [owner, ...members].map(person => person.id) });
  return id;
}
