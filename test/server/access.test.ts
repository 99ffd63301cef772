import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore/lite';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { HOST } from '../../dev/ports';
import { ROUTES } from '../../src/domain/contract';
import { STREAMED_ROUTES } from '../../src/domain/contract/copilot';
import { denied } from '../rules/fixtures';
import { gatherCast, rowsOf } from '../support/access/cast';
import { collectionsInSource, rightsOf } from '../support/access/collections';
import { statusOf } from '../support/access/routes';
import { uniqueName } from '../support/names';
import { startWorld } from '../support/world';

// 401 is signed out, 403 forbidden and 402 the plan. With 400, 404 or 422 the caller was let in,
// but had no real receipt, sign-in or invitation, or asked for what cannot be done.
const ROUTE_ROWS = rowsOf(`
  route                       out stranger invited member removed owner lapsed
  account.setUp               401   200      200    200     200    200   200
  account.rename              401   200      200    200     200    200   200
  account.setTimeZone         401   403      403    403     403    200   200
  account.export              401   200      200    200     200    200   200
  account.exportPage          401   403      403    200     403    200   200
  approvals.submitReply       401   403      403    200     403    200   402
  approvals.submitPost        401   403      403    200     403    200   402
  approvals.withdraw          401   403      403    200     403    403   403
  approvals.approve           401   403      403    403     403    200   402
  approvals.reject            401   403      403    403     403    200   200
  approvals.list              401   200      200    200     200    200   200
  billing.prepare             401   200      200    200     200    200   200
  billing.verify              401   400      400    400     400    400   400
  connections.begin           401   403      403    403     403    200   402
  connections.finish          401   403      403    403     403    400   402
  connections.countElsewhere  401   403      403    403     403    200   200
  platforms.list              401   200      200    200     200    200   200
  ai.status                   401   200      200    200     200    200   200
  ai.consent                  401   200      200    200     200    200   200
  ai.report                   401   200      200    200     200    200   200
  ai.discardDraft             401   403      403    200     403    200   200
  knowledge.saveVoice         401   403      403    403     403    200   200
  knowledge.rerank            401   403      403    200     403    200   200
  inbox.markRead              401   403      403    200     403    200   200
  inbox.setDone               401   403      403    200     403    200   200
  inbox.assign                401   403      403    200     403    200   402
  inbox.moderate              401   403      403    403     403    422   402
  inbox.context               401   403      403    200     403    200   402
  posts.send                  401   403      403    403     403    200   402
  replies.send                401   403      403    403     403    200   402
  replies.retry               401   403      403    403     403    200   402
  replies.void                401   403      403    403     403    200   200
  sync.summary                401   200      200    200     200    200   200
  sync.open                   401   403      403    200     403    200   200
  sync.refresh                401   403      403    200     403    200   402
  workspaces.create           401   403      403    403     403    200   402
  workspaces.saveBrand        401   403      403    403     403    200   402
  workspaces.choose           401   403      403    200     403    200   200
  workspaces.takeOver         401   403      403    403     403    200   200
  invitations.send            401   403      403    403     403    200   402
  invitations.sent            401   403      403    200     403    200   200
  invitations.cancel          401   403      403    403     403    200   200
  invitations.received        401   200      200    200     200    200   200
  chat                        401   403      403    200     403    200   402
  draft                       401   403      403    200     403    200   402
  ideas                       401   403      403    200     403    200   402
  brief                       401   403      403    200     403    200   402
  insights                    401   403      403    200     403    200   402
  extractText                 401   200      200    200     200    200   200
`);

// These change who or what there is, so each row gets people of its own.
const FINAL_ROUTE_ROWS = rowsOf(`
  route                       out stranger invited member removed owner lapsed
  connections.disconnect      401   403      403    403     403    200   200
  invitations.accept          401   404      200    200     404    200   200
  invitations.decline         401   200      200    200     200    200   200
  members.remove              401   403      403    403     403    200   200
  members.leave               401   403      403    200     403    422   422
  workspaces.delete           401   403      403    403     403    200   200
  account.delete              401   200      200    200     200    200   200
`);

// Get, update and delete the workspace's owner's document; list the collection; create one's own.
const COLLECTION_ROWS = rowsOf(`
  collection    out stranger invited member removed owner lapsed
  workspaces     -     -        -     g        -    g     g
  members        -     -        -     gl       -    gl    gl
  connections    -     -        -     gl       -    gl    gl
  items          -     -        -     gl       -    gl    gl
  replies        -     -        -     gl       -    gl    gl
  snapshots      -     -        -     gl       -    gl    gl
  insights       -     -        -     gl       -    gl    gl
  content        -     -        -     glc      -    glcu  glcu
  knowledge      -     -        -     glc      -    glcu  glcu
  missions       -     -        -     c        -    gcu   gcu
  chats          -     -        -     c        -    gcu   gcu
  users          -     -        -     -        -    gu    gu
  entitlements   -     -        -     -        -    g     g
  aiReports      -     -        -     -        -    -     -
  allowances     -     -        -     -        -    -     -
  buyers         -     -        -     -        -    -     -
  cleanups       -     -        -     -        -    -     -
  erasures       -     -        -     -        -    -     -
  flags          -     -        -     -        -    -     -
  grants         -     -        -     -        -    -     -
  invitations    -     -        -     -        -    -     -
  mastodonApps   -     -        -     -        -    -     -
  purchases      -     -        -     -        -    -     -
  quotas         -     -        -     -        -    -     -
  sendJobs       -     -        -     -        -    -     -
  signIns        -     -        -     -        -    -     -
`);

// The same, on the member's document.
const MEMBER_DOCUMENT_ROWS = rowsOf(`
  collection    out stranger invited member removed owner lapsed
  content        -     -        -     glcu     -    glc   glc
  knowledge      -     -        -     glcu     -    glc   glc
  missions       -     -        -     gcu      -    c     c
  chats          -     -        -     gcu      -    c     c
  users          -     -        -     gu       -    -     -
`);

let world;
let cast;
const clients = new Map();

function clientOf(person) {
  if (!clients.has(person)) {
    const db = getFirestore(
      initializeApp({ projectId: world.projectId }, uniqueName()),
    );
    connectFirestoreEmulator(db, HOST, world.firestorePort, {
      mockUserToken: person && { sub: person.id },
    });
    clients.set(person, db);
  }
  return clients.get(person);
}

const namesIn = rows => rows.map(([name]) => name).sort();
const byRole = cells =>
  Object.fromEntries(cast.map(({ role }, column) => [role, cells[column]]));

beforeAll(async () => {
  setLogLevel('silent');
  world = await startWorld();
  cast = await gatherCast(world);
  const { provider } = world.server.ai;
  await Promise.all(
    cast.map(({ person }) => person?.api('ai.consent', { provider })),
  );
});
afterAll(async () => {
  await Promise.all([...clients.values()].map(db => deleteApp(db.app)));
  await world.stop();
});

test('every route and every collection has a row', () => {
  expect(namesIn([...ROUTE_ROWS, ...FINAL_ROUTE_ROWS])).toEqual(
    Object.keys({ ...ROUTES, ...STREAMED_ROUTES }).sort(),
  );
  expect(namesIn(COLLECTION_ROWS)).toEqual(collectionsInSource().sort());
});

test('a member who writes to Firestore directly cannot send, approve or change a role', async () => {
  const [{ team }] = cast;
  const { member, workspaceId, connectionId } = team;
  const { replyId } = await team.submitReply('Unapproved');
  const db = clientOf(member);
  const inWorkspace = (...path) => doc(db, 'workspaces', workspaceId, ...path);

  await denied(
    updateDoc(inWorkspace('replies', replyId), { state: 'sending' }),
  );
  await denied(
    setDoc(doc(db, 'sendJobs', replyId), {
      workspaceId,
      connectionId,
      replyId,
      dueAt: 0,
    }),
  );
  await denied(updateDoc(inWorkspace('members', member.id), { role: 'owner' }));
  await denied(updateDoc(inWorkspace(), { ownerId: member.id }));
  await denied(updateDoc(doc(db, 'users', member.id), { tier: 'elite' }));
  expect(await team.posted()).toEqual([]);
});

async function expectStatuses(callers, name, expected) {
  const ask = caller => statusOf(world, name, caller);
  const others = await Promise.all(
    callers.map(caller => caller.role !== 'owner' && ask(caller)),
  );
  // The owner goes last, because their call may take away what the others aim at.
  const statuses = await Promise.all(
    callers.map((caller, column) => others[column] || ask(caller)),
  );
  expect(byRole(statuses)).toEqual(byRole(expected));
}

async function expectRights(holder, name, expected) {
  const rights = await Promise.all(
    cast.map(caller =>
      rightsOf(
        world,
        clientOf(caller.person),
        name,
        caller,
        caller.team[holder].id,
      ),
    ),
  );
  expect(byRole(rights)).toEqual(byRole(expected));
}

test.each(ROUTE_ROWS)('who may call %s', (...row) =>
  expectStatuses(cast, ...row),
);
test.each(FINAL_ROUTE_ROWS)('who may call %s, once', async (...row) =>
  expectStatuses(await gatherCast(world), ...row),
);
test.concurrent.each(COLLECTION_ROWS)('who may use %s', (...row) =>
  expectRights('lead', ...row),
);
test.concurrent.each(MEMBER_DOCUMENT_ROWS)(
  'who may use a member’s %s',
  (...row) => expectRights('member', ...row),
);
