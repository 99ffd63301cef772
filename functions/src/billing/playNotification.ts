import type { Request } from 'firebase-functions/v2/https';
import * as v from 'valibot';
import { idTokenReader } from '../platforms/idToken';
import { PLAY_NOTIFICATIONS_PATH } from '../platforms/publicPaths';
import type { Server } from '../server';
import { playSettings } from './playClient';
import type { PlayReceipt } from './playStore';
import { unconfirmed } from './stores';

const readGoogleToken = idTokenReader({
  issuer: ['https://accounts.google.com', 'accounts.google.com'],
  keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
});

const AboutSchema = v.optional(
  v.object({
    purchaseToken: v.string(),
    sku: v.optional(v.string()),
    orderId: v.optional(v.string()),
  }),
);
const DataSchema = v.pipe(
  v.string(),
  v.transform(data => Buffer.from(data, 'base64').toString()),
  v.parseJson(),
  v.object({
    packageName: v.string(),
    subscriptionNotification: AboutSchema,
    oneTimeProductNotification: AboutSchema,
    voidedPurchaseNotification: AboutSchema,
  }),
);

/** The purchase that a Pub/Sub push is about, if any. Only the configured service account is believed. */
export async function readNotification(
  server: Server,
  request: Request,
): Promise<(PlayReceipt & { refundedId?: string }) | undefined> {
  const { clientEmail, packageName } = await playSettings(server);
  const sender = await readGoogleToken(
    server,
    request.get('authorization')?.replace(/^Bearer /, '') ?? '',
    server.publicUrl + PLAY_NOTIFICATIONS_PATH,
  );
  if (sender?.email !== clientEmail || sender.email_verified !== true) {
    throw unconfirmed('google');
  }
  const { success, output: data } = v.safeParse(
    DataSchema,
    request.body?.message?.data,
  );
  if (!success || data.packageName !== packageName) {
    return undefined;
  }
  const about =
    data.subscriptionNotification ??
    data.oneTimeProductNotification ??
    data.voidedPurchaseNotification;
  return (
    about && {
      token: about.purchaseToken,
      productId: about.sku,
      refundedId: data.voidedPurchaseNotification?.orderId,
    }
  );
}
