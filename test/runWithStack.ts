import { startBackend } from '../dev/stack/emulators';
import { enterStack, portsFor } from '../dev/stack/environment';
import { serveBuiltPreview } from '../dev/stack/preview';
import { run, runMain, stopOnExit } from '../dev/stack/processes';
import { remoteControls } from '../dev/standIns/remote';
import { checkIndexes } from './support/indexCheck';

// Usage: runWithStack.ts [server] [e2e] [-- arguments for the test runner]
runMain(async () => {
  const words = process.argv.slice(2);
  const divider = words.includes('--') ? words.indexOf('--') : words.length;
  const [suites, runnerArgs] = [
    words.slice(0, divider),
    words.slice(divider + 1),
  ];
  const ports = portsFor('test');
  enterStack(ports);
  // Tests always talk to the stand-in model.
  delete process.env.AI_BASE_URL;
  // Building the preview sets NODE_ENV, which the test runners must not inherit.
  const env = { ...process.env };

  await Promise.all([
    startBackend(ports),
    suites.includes('e2e') && serveBuiltPreview(ports).then(stopOnExit),
  ]);
  if (suites.includes('server')) {
    await run('vitest', ['run', '--project', 'server', ...runnerArgs], { env });
  }
  if (suites.includes('e2e')) {
    await run('playwright', ['test', ...runnerArgs], { env });
  }

  await checkIndexes({
    isWholeSuite: suites.includes('server') && runnerArgs.length === 0,
  });
  if (
    (await remoteControls(ports).traffic.requests('metadata server')).length > 0
  ) {
    throw new Error('Something asked for Google’s metadata server.');
  }
});
