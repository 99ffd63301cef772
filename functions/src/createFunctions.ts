import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { onRequest } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { onTaskDispatched } from 'firebase-functions/v2/tasks';
import { serveApi } from './api/serveApi';
import { reviewEndedPlans } from './billing/receipts';
import { servePage } from './pages';
import type { Server, ServerSettings } from './server';
import { openFirestore } from './store/documents';
import { runSweep, runTask, type Task } from './tasks';

type Setup = {
  app: App;
  /** Called on the first request, because deploying loads this module without secrets. */
  settings(): ServerSettings;
  secrets: string[];
};

export function createFunctions({ app, settings, secrets }: Setup) {
  let built: Server | undefined;
  const server = (): Server =>
    (built ??= {
      ...settings(),
      db: openFirestore(app),
      auth: getAuth(app),
      async enqueue(task) {
        const { getFunctions } = await import('firebase-admin/functions');
        await getFunctions(app).taskQueue('worker').enqueue(task);
      },
    });
  const common = { secrets, memory: '512MiB' } as const;

  return {
    api: onRequest({ ...common, cors: true }, (request, response) =>
      serveApi(server(), request, response),
    ),
    copilot: onRequest(
      { ...common, cors: true, memory: '1GiB', timeoutSeconds: 300 },
      async (request, response) =>
        (await import('./copilot/serveCopilot')).serveCopilot(
          server(),
          request,
          response,
        ),
    ),
    pages: onRequest(common, (request, response) =>
      servePage(server(), request, response),
    ),
    worker: onTaskDispatched<Task>(
      // The sweep finds whatever a task leaves undone, so the queue need not retry.
      { ...common, timeoutSeconds: 300, retryConfig: { maxAttempts: 1 } },
      request => runTask(server(), request.data),
    ),
    sweep: onSchedule({ ...common, schedule: 'every 1 minutes' }, async () => {
      await Promise.all([runSweep(server()), reviewEndedPlans(server())]);
    }),
  };
}
