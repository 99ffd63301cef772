import type { Server } from '../server';

type Database = Pick<Server, 'db'>;

export function profileRef({ db }: Database, userId: string) {
  return db.collection('users').doc(userId);
}

export function ownedWorkspaces({ db }: Database, userId: string) {
  return db.collection('workspaces').where('ownerId', '==', userId);
}

/** Owned ones included. */
export function joinedWorkspaces({ db }: Database, userId: string) {
  return db
    .collection('workspaces')
    .where('memberIds', 'array-contains', userId);
}
