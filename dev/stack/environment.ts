import {
  DEFAULT_PORT_BASE,
  HOST,
  portsFrom,
  PROJECT_ID,
  type Ports,
} from '../ports';

/** Each use has its own range above `PORT_BASE`, so tests can run beside `npm run dev`. */
const OFFSETS = { dev: 0, test: 20, bench: 40, interop: 60 };

export function portsFor(use: keyof typeof OFFSETS): Ports {
  return portsFrom(
    Number(process.env.PORT_BASE ?? DEFAULT_PORT_BASE) + OFFSETS[use],
  );
}

/** The ports of the stack that started this process. */
export function currentPorts(): Ports {
  return portsFrom(Number(process.env.STACK_PORT));
}

/** Points this process and its children at the emulators, and keeps Google's tools off the network. */
export function enterStack(ports: Ports): void {
  for (const name of [
    'GOOGLE_APPLICATION_CREDENTIALS',
    'FIREBASE_TOKEN',
    'GCE_METADATA_IP',
  ]) {
    delete process.env[name];
  }
  Object.assign(process.env, {
    STACK_PORT: ports.web,
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${HOST}:${ports.standIns}`,
    VSCODE_WEBHOOK_PORT: ports.standIns,
  });
}
