import type { Request } from 'firebase-functions/v2/https';
import { ERROR_STATUS } from '../../../src/domain/errors';
import { publicProblem } from '../api/serveApi';
import type { Page } from '../pages';
import type { Server } from '../server';
import { enterRefund } from './ledger';
import { applyPlayReceipt, applyStatement, updatePlans } from './receipts';

/** Both stores send a notification again until it is answered with success. */
function notificationPage(
  apply: (server: Server, request: Request) => Promise<void>,
): Page {
  return (server, request, response) =>
    apply(server, request).then(
      () => response.sendStatus(200),
      error =>
        response.sendStatus(ERROR_STATUS[publicProblem(server, error).code]),
    );
}

export const hearAppStore = notificationPage(async (server, { body }) => {
  const { readNotification } = await import('./appStore');
  const statement = await readNotification(server, String(body?.signedPayload));
  if (statement) {
    await applyStatement(server, statement);
  }
});

export const hearPlay = notificationPage(async (server, request) => {
  const { readNotification } = await import('./playNotification');
  const about = await readNotification(server, request);
  if (about?.refundedId) {
    const { playPurchaseId } = await import('./playStore');
    await updatePlans(
      server,
      await enterRefund(server, playPurchaseId(about.token), about.refundedId),
    );
  } else if (about) {
    await applyPlayReceipt(server, about);
  }
});
