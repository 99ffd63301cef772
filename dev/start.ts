import path from 'node:path';
import { MINUTE_MS } from '../src/domain/time';
import { DEMO_GUIDE, seedDemo } from './demo/seed';
import { functionsUrlOf, originOf } from './ports';
import { stackFolder, startBackend } from './stack/emulators';
import { enterStack, portsFor } from './stack/environment';
import { runPhoneApp } from './stack/phoneApp';
import { servePreview } from './stack/preview';
import { isListening, runMain, stopOnExit } from './stack/processes';

runMain(async () => {
  const [phone] = process.argv.slice(2);
  if (phone !== undefined && phone !== 'ios' && phone !== 'android') {
    throw new Error(
      'Use `npm run dev`, `npm run dev -- ios` or `npm run dev -- android`.',
    );
  }
  const ports = portsFor('dev');
  if (await isListening(ports.standIns)) {
    throw new Error(
      `Port ${ports.standIns} is taken. Stop the other copy, or set PORT_BASE.`,
    );
  }
  enterStack(ports);

  console.log('Starting the emulators, stand-ins and preview…');
  await Promise.all([
    startBackend(ports, path.resolve(`.dev-data/${ports.web}`)),
    servePreview(ports).then(stopOnExit),
  ]);
  await seedDemo(ports);

  // The emulator runs no schedules.
  setInterval(
    () =>
      fetch(`${functionsUrlOf(ports)}/sweepNow`).catch(error =>
        console.error('The sweep failed:', error.message),
      ),
    MINUTE_MS,
  );

  console.log(`
Creator Inbox  ${originOf(ports.web)}
Stand-ins      ${originOf(
    ports.standIns,
  )}  (write as the audience, see what was posted)
Logs           ${path.relative('.', stackFolder(ports))}
${DEMO_GUIDE}
Ctrl-C stops everything. Data is kept in .dev-data.`);
  await (phone ? runPhoneApp(phone, ports) : new Promise(() => {}));
});
