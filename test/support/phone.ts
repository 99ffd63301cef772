import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { APP_RETURN_URL, DEMO_PASSWORD } from '../../dev/actors';
import { devAppSettings } from '../../dev/appSettings';
import { currentPorts } from '../../dev/stack/environment';
import { createRuntime } from '../../src/data/runtime';
import { holdUserData } from '../../src/data/holdUserData';
import { deviceKey } from '../../src/data/storage';
import { memoryStorage } from './memoryStorage';
import { uniqueName } from './names';

/** The app's data layer under Node, signed in to a world. Pass an earlier phone's `storage` to restart it. */
export async function startPhone(
  world,
  creator,
  {
    storage = memoryStorage(),
    isOnline = true,
    workspaceId = creator.workspaceId,
  } = {},
) {
  // This phone's Firebase forgets the login at a restart, which would read as an ended session.
  storage.entries.delete(deviceKey('user'));
  const settings = devAppSettings(currentPorts(), APP_RETURN_URL);
  let setOnline;
  let runInBackground;
  const alerts = [];
  const runtime = createRuntime(
    {
      settings: {
        ...settings,
        firebase: { ...settings.firebase, projectId: world.projectId },
        functionsUrl: world.functionsUrl,
        emulators: {
          ...settings.emulators,
          firestorePort: world.firestorePort,
        },
      },
      device: {
        storage,
        authPersistence: inMemoryPersistence,
        watchConnectivity: listener => (setOnline = listener),
        background: { define: work => (runInBackground = work) },
        notifications: {
          show: async shown => alerts.push(...shown),
          clear: async () => alerts.splice(0),
        },
      },
    },
    uniqueName(),
  );
  await runtime.session.signIn(creator.email, DEMO_PASSWORD);
  setOnline(isOnline);

  const data = await holdUserData(runtime, {
    id: creator.id,
    email: creator.email,
    isVerified: true,
  }).opened;
  const copy = data.openWorkspace(workspaceId);
  await copy.follow();

  let stopping;
  return {
    storage,
    runtime,
    data,
    copy,
    setOnline,
    alerts,
    runInBackground,
    outbox: data.outbox,
    list: name => copy.collection(name).list(),
    stop: () =>
      (stopping ??= data.close().then(() => deleteApp(runtime.db.app))),
  };
}
