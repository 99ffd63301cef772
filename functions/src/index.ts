import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from './createFunctions';
import { releaseSettings, SECRET_NAMES } from './releaseSettings';

export const { api, copilot, pages, worker, sweep } = createFunctions({
  app: initializeApp(),
  settings: () => releaseSettings(process.env),
  secrets: SECRET_NAMES,
});
