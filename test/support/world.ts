import { once } from 'node:events';
import express from 'express';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { adminApp } from '../../dev/actors';
import { HOST, originOf } from '../../dev/ports';
import { devServerSettings } from '../../dev/serverSettings';
import { newSigningKey } from '../../dev/stack/emulators';
import { currentPorts } from '../../dev/stack/environment';
import { startStandIns } from '../../dev/standIns';
import { createTraffic } from '../../dev/standIns/traffic';
import { serveApi } from '../../functions/src/api/serveApi';
import { serveCopilot } from '../../functions/src/copilot/serveCopilot';
import { servePage } from '../../functions/src/pages';
import { runSweep, runTask } from '../../functions/src/tasks';
import { openEmulatedFirestore } from './emulatedFirestore';
import { createCreator } from './creators';
import { createMeter } from './firestoreMeter';
import { startProxy } from './firestoreProxy';
import { checkIndexesOf } from './indexCheck';
import { uniqueName } from './names';

/** Runs with real time, but sleeping and `advance` skip ahead. */
function skippingClock() {
  let skipped = 0;
  const advance = ms => {
    skipped += ms;
  };
  return {
    now: () => Date.now() + skipped,
    advance,
    sleep: async ms => advance(ms),
  };
}

/**
 * The server's own code in this process, on the real Auth and Firestore emulators, with a
 * database, stand-ins, clock and task queue of its own. Tasks run when the test says so.
 * With `isMetered`, `meter.cost(work)` counts its Firestore use and that of its phones.
 * With `isTimed`, the server reaches the emulator without the proxy.
 */
export async function startWorld(
  overrides = {},
  { isMetered = false, isTimed = false } = {},
) {
  const clock = skippingClock();
  const projectId = `demo-${uniqueName()}`;
  const app = initializeApp({ projectId }, projectId);
  checkIndexesOf(projectId);
  const meter = isMetered ? createMeter() : undefined;
  const emulatorPort = currentPorts().firestore;
  const proxy = await startProxy(emulatorPort, meter);
  const routes = express().use(express.json({ limit: '32mb' }));
  const listener = routes.listen(0, HOST);
  listener.keepAliveTimeout = 0;
  await once(listener, 'listening');
  const functionsUrl = originOf(listener.address().port);
  const pagesUrl = `${functionsUrl}/pages`;
  const standIns = await startStandIns({ port: 0, pagesUrl, now: clock.now });

  const queue = [];
  const server = {
    ...devServerSettings({
      standInsUrl: standIns.url,
      mailPort: standIns.mailPort,
      pagesUrl,
      clock,
      signingKey: newSigningKey(),
      browserReturnUrl: `${functionsUrl}/connected`,
    }),
    db: openEmulatedFirestore(app, isTimed ? emulatorPort : proxy.port),
    auth: getAuth(adminApp()),
    enqueue: async task => {
      queue.push(task);
    },
    ...overrides,
  };
  const apiTraffic = createTraffic();
  routes.use(
    '/api',
    apiTraffic.watch(() => 'api'),
    (request, response) => serveApi(server, request, response),
  );
  routes.use('/copilot', (request, response) =>
    serveCopilot(server, request, response),
  );
  routes.use('/pages', (request, response) =>
    servePage(server, request, response),
  );

  async function runTasks() {
    while (queue.length > 0) {
      await runTask(server, queue.shift());
    }
  }

  return {
    server,
    clock,
    queue,
    routes,
    projectId,
    functionsUrl,
    runTasks,
    meter,
    firestorePort: proxy.port,
    mailPort: standIns.mailPort,
    standInsUrl: standIns.url,
    /** Counts and spoils calls from phones to the API, under the account 'api'. */
    apiTraffic: apiTraffic.control,
    db: server.db,
    standIns: standIns.controls,
    signUp: (person?) =>
      createCreator({ functionsUrl, db: server.db }, standIns.controls, person),

    /** Skips ahead, sweeps once and runs what that queues. */
    async sweepAfter(ms) {
      clock.advance(ms);
      await runSweep(server);
      await runTasks();
    },

    async stop() {
      standIns.close();
      listener.close().closeAllConnections();
      await deleteApp(app);
      proxy.stop();
      await fetch(
        `${originOf(
          emulatorPort,
        )}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
        { method: 'DELETE' },
      );
    },
  };
}
