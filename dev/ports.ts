export const HOST = '127.0.0.1';
export const PROJECT_ID = 'demo-creator-inbox';
export const DEFAULT_PORT_BASE = 7100;

const SERVICES = [
  'web',
  'standIns',
  'auth',
  'firestore',
  'firestoreSocket',
  'functions',
  'hub',
  'logging',
  'eventarc',
  'tasks',
  'mail',
  'metro',
] as const;
export type Ports = Record<(typeof SERVICES)[number], number>;

export function portsFrom(base: number): Ports {
  return Object.fromEntries(
    SERVICES.map((service, offset) => [service, base + offset]),
  ) as Ports;
}

export const originOf = (port: number) => `http://${HOST}:${port}`;
export const functionsUrlOf = (ports: Ports) =>
  `${originOf(ports.functions)}/${PROJECT_ID}/us-central1`;
export const browserReturnUrlOf = (ports: Ports) =>
  `${originOf(ports.web)}/connected.html`;
