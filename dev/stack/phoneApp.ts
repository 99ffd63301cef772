import { mkdirSync, writeFileSync } from 'node:fs';
import type { Ports } from '../ports';
import { run } from './processes';

/** Starts Metro, then builds and launches the debug app, which loads `dev/phone.js`. */
export async function runPhoneApp(
  platform: 'ios' | 'android',
  ports: Ports,
): Promise<void> {
  mkdirSync('build', { recursive: true });
  writeFileSync('build/phone-ports.json', JSON.stringify(ports));
  const metroPort = ['--port', String(ports.metro)];

  async function launch() {
    await run(
      'react-native',
      [`run-${platform}`, '--no-packager', ...metroPort],
      {
        // The CLI gives Xcode the port only when it starts Metro itself.
        env: { ...process.env, RCT_METRO_PORT: String(ports.metro) },
      },
    );
    if (platform === 'android') {
      // Makes the phone's loopback reach this machine's.
      for (const port of [
        ports.auth,
        ports.firestore,
        ports.functions,
        ports.standIns,
      ]) {
        await run('adb', ['reverse', `tcp:${port}`, `tcp:${port}`]);
      }
    }
  }

  await Promise.all([
    run('react-native', ['start', '--no-interactive', ...metroPort]),
    launch(),
  ]);
}
