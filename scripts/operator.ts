import { parseArgs } from 'node:util';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import type { Server } from '../functions/src/server';
import { openFirestore } from '../functions/src/store/documents';

type Command = (
  project: Pick<Server, 'db' | 'auth'>,
  words: string[],
) => Promise<string>;

async function runOnProject(command: Command): Promise<string> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { project: { type: 'string' } },
  });
  if (!values.project) {
    throw new Error('Name the Firebase project with --project.');
  }
  const app = initializeApp({ projectId: values.project });
  try {
    return await command(
      { db: openFirestore(app), auth: getAuth(app) },
      positionals,
    );
  } finally {
    await deleteApp(app);
  }
}

/** Runs a command on the project named by `--project`, with the operator's own Google credentials. */
export function operate(usage: string, command: Command): void {
  runOnProject(command).then(console.log, (error: Error) => {
    console.error(`${error.message}\nUsage: ${usage}`);
    process.exitCode = 1;
  });
}
