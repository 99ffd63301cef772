import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { deserialize, serialize } from 'node:v8';
import { functionsUrlOf } from '../ports';
import { currentPorts } from '../stack/environment';
import { startStandIns } from '.';

const [stateFile] = process.argv.slice(2);
const ports = currentPorts();
const saved: Map<string, unknown> =
  stateFile && existsSync(stateFile)
    ? deserialize(readFileSync(stateFile))
    : new Map();

process.once('SIGINT', () => {
  if (stateFile) {
    writeFileSync(stateFile, serialize(saved));
  }
  process.exit();
});

void startStandIns({
  port: ports.standIns,
  mailPort: ports.mail,
  pagesUrl: `${functionsUrlOf(ports)}/pages`,
  saved,
}).then(() => console.log('Stand-ins ready'));
