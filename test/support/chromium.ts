import { execSync } from 'node:child_process';

/** The Chromium on PATH, unable to reach anything but this machine. */
export function chromiumOptions() {
  return {
    executablePath:
      process.env.CHROMIUM ?? execSync('command -v chromium').toString().trim(),
    args: [
      '--no-proxy-server',
      '--disable-background-networking',
      '--disable-quic',
      '--disable-gpu',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  };
}
