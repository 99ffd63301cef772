import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  disableNetwork,
  enableNetwork,
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  setLogLevel,
  type Firestore,
} from 'firebase/firestore';
import {
  connectFirestoreEmulator as connectLiteEmulator,
  getFirestore as getLiteFirestore,
  type Firestore as LiteFirestore,
  setLogLevel as setLiteLogLevel,
} from 'firebase/firestore/lite';
import { createApi, type Api } from '../api/client';
import type { AppSetup } from '../device';
import { Store, type Readable } from '../utils/store';
import { refreshInBackground } from './background/refresh';
import { keepSessionThroughAuthOutages } from './session/authOutages';
import { clearOnSessionEnd } from './session/clearOnSessionEnd';
import { Session } from './session/Session';

/** What lives as long as the process, with or without a screen. */
export type Runtime = AppSetup & {
  db: Firestore;
  /** The same database through the lite client, for reading in bulk. */
  pagesDb: LiteFirestore;
  api: Api;
  session: Session;
  online: Readable<boolean>;
};

/** Runtimes in one process need different Firebase `appName`s. */
export function createRuntime(
  { settings, device }: AppSetup,
  appName?: string,
): Runtime {
  // Being offline is ordinary here, and Firestore reports it as an error.
  setLogLevel('silent');
  setLiteLogLevel('silent');
  keepSessionThroughAuthOutages();
  const app = initializeApp(settings.firebase, appName);
  const auth = initializeAuth(app, { persistence: device.authPersistence });
  const db = initializeFirestore(app, {
    ignoreUndefinedProperties: true,
    // The workspace copy is the cache. Firestore would keep a second, and scan it for each query.
    localCache: memoryLocalCache({
      garbageCollector: memoryEagerGarbageCollector(),
    }),
  });
  const pagesDb = getLiteFirestore(app);
  if (settings.emulators) {
    const { host, authPort, firestorePort } = settings.emulators;
    connectAuthEmulator(auth, `http://${host}:${authPort}`, {
      disableWarnings: true,
    });
    connectFirestoreEmulator(db, host, firestorePort);
    connectLiteEmulator(pagesDb, host, firestorePort);
  }
  const online = new Store(true);
  // Left to itself, Firestore can wait a minute before it notices that the network is back.
  online.subscribe(() =>
    online.get() ? enableNetwork(db) : disableNetwork(db),
  );
  device.watchConnectivity(online.set);
  const session = new Session(auth, device);
  const runtime = {
    settings,
    device,
    db,
    pagesDb,
    session,
    online,
    api: createApi(settings.functionsUrl, session.getToken),
  };
  clearOnSessionEnd(runtime);
  device.background.define(() => refreshInBackground(runtime));
  return runtime;
}
