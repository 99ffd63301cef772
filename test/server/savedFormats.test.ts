import { readdirSync, readFileSync } from 'node:fs';
import { Timestamp } from 'firebase-admin/firestore';
import { expect } from 'vitest';
import { DEMO_PASSWORD } from '../../dev/actors';
import { unseal } from '../../functions/src/store/vault';
import { typedReply } from '../../src/data/actions/replies';
import { COLLECTION_NAMES } from '../../src/domain/records/collections';
import { memoryStorage } from '../support/memoryStorage';
import { SOON, test } from './fixtures';

const FOLDER = 'test/savedFormats';
const VERSIONS = readdirSync(FOLDER).filter(name => /^v\d+$/.test(name));

function read(version, name) {
  return JSON.parse(
    readFileSync(`${FOLDER}/${version}/${name}.json`, 'utf8'),
    (_, value) =>
      value?._seconds
        ? new Timestamp(value._seconds, value._nanoseconds)
        : value,
  );
}

const pathsOn = ({ copy }) =>
  COLLECTION_NAMES.flatMap(name =>
    [...copy.collection(name).confirmed.keys()].map(
      id => `workspaces/${copy.workspaceId}/${name}/${id}`,
    ),
  ).sort();

test.for(VERSIONS)(
  'what was stored in format %s opens whole',
  async (version, { world, openPhone }) => {
    const documents = Object.entries(read(version, 'firestore'));
    const under = collection =>
      documents
        .filter(([path]) => path.startsWith(`${collection}/`))
        .map(([path, data]) => ({ ...data, path, id: path.split('/')[1] }));
    const records = under('workspaces')
      .map(({ path }) => path)
      .filter(path => path.split('/').length === 4)
      .sort();
    const [user] = under('users');
    await world.server.auth.createUser({
      uid: user.id,
      email: user.email,
      password: DEMO_PASSWORD,
    });
    await Promise.all(
      documents.map(([path, data]) => world.db.doc(path).set(data)),
    );
    expect(
      under('grants').map(
        ({ id, sealed }) => typeof unseal(world.server, id, sealed),
      ),
    ).toEqual(['object', 'object', 'object']);

    const newPhone = await openPhone(user, { workspaceId: user.id });
    await expect.poll(() => pathsOn(newPhone), SOON).toEqual(records);

    const storage = memoryStorage(
      new Map(Object.entries(read(version, 'phone'))),
    );
    const oldPhone = await openPhone(user, {
      workspaceId: user.id,
      storage,
      isOnline: false,
    });
    expect(pathsOn(oldPhone)).toEqual(records);
    expect(oldPhone.list('replies')).toContainEqual(
      expect.objectContaining({ body: 'Confirmed offline', state: 'sending' }),
    );
    expect(
      oldPhone
        .list('items')
        .map(item => oldPhone.data.local.get(typedReply(user.id, item))),
    ).toContain('Half typed');

    oldPhone.setOnline(true);
    await expect
      .poll(() => newPhone.list('content'), SOON)
      .toMatchObject([{ title: 'Studio tour', body: 'Edited offline' }]);
    await expect
      .poll(() => newPhone.list('items').filter(item => item.done), SOON)
      .toHaveLength(1);
  },
);
