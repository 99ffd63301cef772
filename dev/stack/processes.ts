import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, readFileSync } from 'node:fs';
import { connect } from 'node:net';
import { HOST } from '../ports';

type Stop = () => Promise<unknown>;

type Service = SpawnOptions & {
  command: string;
  args: string[];
  readyText: string;
  logFile: string;
};

/** Starts a long-running program and waits until it prints `readyText`. */
export function startService({
  command,
  args,
  readyText,
  logFile,
  ...options
}: Service): Promise<void> {
  // In a group of its own it gets exactly one interrupt. A second would leave Java running.
  const child = spawn(command, args, {
    ...options,
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const log = createWriteStream(logFile);
  const ended = new Promise(resolve =>
    child.once('exit', resolve).once('error', resolve),
  );
  stopOnExit(() => {
    child.kill('SIGINT');
    return ended;
  });
  return new Promise((resolve, reject) => {
    for (const output of [child.stdout, child.stderr]) {
      output?.on('data', (text: Buffer) => {
        log.write(text);
        if (text.includes(readyText)) {
          resolve();
        }
      });
    }
    child.once('error', () =>
      reject(
        new Error(
          `Could not run ${command}. The README lists what to install first.`,
        ),
      ),
    );
    child.once('exit', () =>
      log.end(() =>
        reject(
          new Error(
            `${command} stopped:\n${readFileSync(logFile, 'utf8').slice(
              -2000,
            )}`,
          ),
        ),
      ),
    );
  });
}

/** Runs a program in this terminal, and rejects unless it succeeds. */
export async function run(
  command: string,
  args: string[],
  options: SpawnOptions = {},
): Promise<void> {
  const child = spawn(command, args, { stdio: 'inherit', ...options });
  stopOnExit(async () => child.kill());
  const [code] = await once(child, 'exit');
  if (code !== 0) {
    throw new Error(`${command} ${args[0] ?? ''} failed.`);
  }
}

export function isListening(port: number): Promise<boolean> {
  const socket = connect(port, HOST);
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

const stops: Stop[] = [];

export function stopOnExit(stop: Stop): void {
  stops.push(stop);
}

/** Runs a command-line program. However it ends, everything that it started is stopped first. */
export function runMain(main: () => Promise<unknown>): void {
  let leaving: Promise<never> | undefined;
  const leave = (code: number) =>
    (leaving ??= Promise.allSettled(stops.map(stop => stop())).then(() =>
      process.exit(code),
    ));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => leave(130));
  }
  main().then(
    () => leave(0),
    error => {
      if (!leaving) {
        console.error(error);
      }
      return leave(1);
    },
  );
}
