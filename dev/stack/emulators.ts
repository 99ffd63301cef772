import { generateKeyPairSync } from 'node:crypto';
import {
  copyFileSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { context } from 'esbuild';
import {
  functionsBundle,
  writeFunctionsManifest,
} from '../../scripts/functionsBundle';
import { HOST, PROJECT_ID, type Ports } from '../ports';
import { startService, stopOnExit } from './processes';

/** Under `functions/`, so that the bundle finds that workspace's packages. */
export const stackFolder = (ports: Ports) =>
  path.resolve(`functions/build/dev-${ports.web}`);

export function newSigningKey(): string {
  return generateKeyPairSync('ec', { namedCurve: 'P-256' })
    .privateKey.export({ type: 'pkcs8', format: 'pem' })
    .toString();
}

function writeJson(file: string, value: unknown): void {
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, JSON.stringify(value));
}

function writeProject(folder: string, ports: Ports): void {
  const services = [
    'auth',
    'functions',
    'hub',
    'logging',
    'eventarc',
    'tasks',
  ] as const;
  writeJson(path.join(folder, 'firebase.json'), {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'source', runtime: 'nodejs22' },
    emulators: {
      ...Object.fromEntries(
        services.map(service => [
          service,
          { host: HOST, port: ports[service] },
        ]),
      ),
      firestore: {
        host: HOST,
        port: ports.firestore,
        websocketPort: ports.firestoreSocket,
      },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  });
  copyFileSync('firestore.rules', path.join(folder, 'firestore.rules'));
  writeFunctionsManifest(path.join(folder, 'source'));
}

/** Without these the Firebase CLI calls out for its message of the day, updates and package versions. */
function offlineCliSettings(folder: string) {
  const configHome = path.join(folder, 'config');
  writeJson(path.join(configHome, 'configstore/firebase-tools.json'), {
    usage: false,
    motd: { fetched: Date.now() },
  });
  // Workers listen on sockets in here, and a socket's path must be short.
  const temporary = mkdtempSync(path.join(tmpdir(), 'emulators-'));
  process.once('exit', () =>
    rmSync(temporary, { recursive: true, force: true }),
  );
  return {
    XDG_CONFIG_HOME: configHome,
    TMPDIR: temporary,
    CI: 'true',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    npm_config_update_notifier: 'false',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  };
}

/** Starts the stand-ins and the emulators. With a `dataFolder`, their data survives a restart. */
export async function startBackend(
  ports: Ports,
  dataFolder?: string,
): Promise<void> {
  const folder = stackFolder(ports);
  rmSync(folder, { recursive: true, force: true });
  writeProject(folder, ports);

  const bundler = await context(
    functionsBundle('dev/functions.ts', path.join(folder, 'source')),
  );
  stopOnExit(() => bundler.dispose());
  await bundler.rebuild();
  if (dataFolder) {
    mkdirSync(dataFolder, { recursive: true });
    await bundler.watch();
  }

  const keyFile = path.join(dataFolder ?? folder, 'bluesky-key.pem');
  if (!existsSync(keyFile)) {
    writeFileSync(keyFile, newSigningKey());
  }

  await startService({
    command: process.execPath,
    args: [
      '--import',
      'tsx',
      'dev/standIns/main.ts',
      ...(dataFolder ? [path.join(dataFolder, 'stand-ins.bin')] : []),
    ],
    readyText: 'Stand-ins ready',
    logFile: path.join(folder, 'stand-ins.log'),
  });
  await startService({
    command: 'firebase',
    args: [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT_ID,
      ...(dataFolder
        ? ['--import', path.join(dataFolder, 'emulators'), '--export-on-exit']
        : []),
    ],
    cwd: folder,
    env: {
      ...process.env,
      ...offlineCliSettings(folder),
      BLUESKY_SIGNING_KEY: readFileSync(keyFile, 'utf8'),
    },
    readyText: 'All emulators ready',
    logFile: path.join(folder, 'emulators.log'),
  });
}
