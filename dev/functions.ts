import { setTimeout as sleep } from 'node:timers/promises';
import { initializeApp } from 'firebase-admin/app';
import { onRequest } from 'firebase-functions/v2/https';
import { createFunctions } from '../functions/src/createFunctions';
import {
  browserReturnUrlOf,
  functionsUrlOf,
  originOf,
  PROJECT_ID,
} from './ports';
import { devServerSettings } from './serverSettings';
import { currentPorts } from './stack/environment';

export const { api, copilot, pages, worker, sweep } = createFunctions({
  // Without an account id, queueing a task asks the metadata server for one.
  app: initializeApp({
    projectId: PROJECT_ID,
    serviceAccountId: `dev@${PROJECT_ID}.invalid`,
  }),
  secrets: [],
  settings() {
    const ports = currentPorts();
    return devServerSettings({
      standInsUrl: originOf(ports.standIns),
      pagesUrl: `${functionsUrlOf(ports)}/pages`,
      browserReturnUrl: browserReturnUrlOf(ports),
      mailPort: ports.mail,
      signingKey: process.env.BLUESKY_SIGNING_KEY ?? '',
      clock: { now: Date.now, sleep },
    });
  },
});

export const sweepNow = onRequest(async (_, response) => {
  await sweep.run({ scheduleTime: new Date().toISOString() });
  response.end();
});
