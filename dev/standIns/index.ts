import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { HOST, originOf } from '../ports';
import { locator } from '../serverSettings';
import { appleIdStandIn } from './appleId';
import { blueskyStandIn } from './bluesky';
import { CONNECT_ONLY_STAND_INS } from './connectOnly';
import { deskPage } from './deskPage';
import type { Kit } from './kit';
import { startMailStandIn, type MailControl } from './mail';
import { mastodonStandIn } from './mastodon';
import { appStoreStandIn } from './stores/appStore';
import { purchasesPage } from './stores/desk';
import { playStoreStandIn } from './stores/playStore';
import { modelStandIn } from './model';
import { createTraffic } from './traffic';
import { youtubeStandIn } from './youtube';

const STAND_INS = {
  ...CONNECT_ONLY_STAND_INS,
  appleId: appleIdStandIn,
  appStore: appStoreStandIn,
  // Before YouTube, to which it passes the token requests that are not its own.
  playStore: playStoreStandIn,
  model: modelStandIn,
  youtube: youtubeStandIn,
  bluesky: blueskyStandIn,
  mastodon: mastodonStandIn,
};

export type Controls = {
  [Name in keyof typeof STAND_INS]: ReturnType<
    (typeof STAND_INS)[Name]
  >['control'];
} & { mail: MailControl; traffic: ReturnType<typeof createTraffic>['control'] };

type Options = {
  port: number;
  mailPort?: number;
  pagesUrl: string;
  now?(): number;
  saved?: Map<string, unknown>;
};

/** Serves every outside service on one loopback port, each under `/<its host>/`, and mail on another. */
export async function startStandIns({
  port,
  mailPort = 0,
  pagesUrl,
  now = Date.now,
  saved = new Map(),
}: Options) {
  const app = express().use(
    express.json({ limit: '50mb' }),
    express.urlencoded(),
  );
  const server = app.listen(port, HOST);
  // Closing an idle socket just as a client reuses it would be a fault that nobody injected.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
  const url = originOf((server.address() as AddressInfo).port);

  const traffic = createTraffic();
  const kit: Kit = {
    now,
    watch: traffic.watch,
    locate: address =>
      locator({ standInsUrl: url, pagesUrl })(new URL(address)).href,
    state: <State>(name: string, initial: State) =>
      saved.set(name, saved.get(name) ?? initial).get(name) as State,
  };
  const built = Object.entries(STAND_INS).map(([name, build]) => ({
    name,
    ...build(kit),
  }));
  const mail = await startMailStandIn(kit, mailPort);
  const controls = {
    ...Object.fromEntries(built.map(({ name, control }) => [name, control])),
    mail: mail.control,
    traffic: traffic.control,
  } as Controls;

  // The preview's Billing buys from these, and is served on another port.
  app.use(
    ['/control/appStore', '/control/playStore'],
    (request, response, next) => {
      const origin = request.get('origin');
      if (origin && [HOST, 'localhost'].includes(new URL(origin).hostname)) {
        response.set({
          'access-control-allow-origin': origin,
          'access-control-allow-headers': 'content-type',
        });
      }
      next();
    },
  );
  app.post('/control/:name/:method', async ({ params, body }, response) => {
    const control = controls[
      params.name as keyof Controls
    ] as unknown as Record<string, (...args: unknown[]) => unknown>;
    response.json({ result: await control[params.method]?.(...body) });
  });
  app.use(
    '/computeMetadata',
    kit.watch(() => 'metadata server'),
  );
  app.use(
    deskPage(
      {
        YouTube: controls.youtube,
        Bluesky: controls.bluesky,
        Mastodon: controls.mastodon,
      },
      mail.control,
    ),
    purchasesPage({ Apple: controls.appStore, Google: controls.playStore }),
    ...built.map(({ router }) => router),
  );

  return {
    url,
    controls,
    mailPort: mail.port,
    close() {
      mail.close();
      server.close().closeAllConnections();
    },
  };
}
