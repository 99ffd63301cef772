import type { Response } from 'express';
import type { Request } from 'firebase-functions/v2/https';
import { DELETION_PATH, explainDeletion } from './account/deletionPage';
import { hearAppStore, hearPlay } from './billing/notifications';
import { returnToApp } from './connections/returnPage';
import {
  APP_STORE_NOTIFICATIONS_PATH,
  CLIENT_METADATA_PATH,
  JWKS_PATH,
  PLAY_NOTIFICATIONS_PATH,
  RETURN_PATH,
} from './platforms/publicPaths';
import type { Server } from './server';

export type Page = (
  server: Server,
  request: Request,
  response: Response,
) => Promise<unknown>;

const blueskyClient = () => import('./platforms/bluesky/clientIdentity');

const PAGES = new Map<string, Page>([
  [`GET ${RETURN_PATH}`, returnToApp],
  [`GET ${DELETION_PATH}`, explainDeletion],
  [`POST ${APP_STORE_NOTIFICATIONS_PATH}`, hearAppStore],
  [`POST ${PLAY_NOTIFICATIONS_PATH}`, hearPlay],
  [
    `GET ${CLIENT_METADATA_PATH}`,
    async (server, _, response) =>
      response.json((await blueskyClient()).clientMetadata(server)),
  ],
  [
    `GET ${JWKS_PATH}`,
    async (server, _, response) =>
      response.json(await (await blueskyClient()).publicKeys(server)),
  ],
]);

/** What browsers and outside services fetch without signing in. */
export async function servePage(
  server: Server,
  request: Request,
  response: Response,
): Promise<void> {
  const page = PAGES.get(`${request.method} ${request.path}`);
  if (page) {
    await page(server, request, response);
  } else {
    response.status(404).type('text').send('There is no such page.');
  }
}
