import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { run } from '../dev/stack/processes';
import { refuseAny } from './refuseAny';

const HERMESC = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx' : 'linux64'
}-bin/hermesc`;

/** Bundles the release entry, checks what went into it, and gives the path of its bytecode. */
export async function buildPhoneBundle(
  platform: 'ios' | 'android',
  optimisation: '-O' | '-O0',
  runStep: (command: string, args: string[]) => Promise<void> = run,
): Promise<string> {
  const [bundle, bytecode] = [
    `build/${platform}.bundle`,
    `build/${platform}.hbc`,
  ];
  mkdirSync('build', { recursive: true });
  await runStep('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=true',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=build/${platform}-assets`,
  ]);
  const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')) as {
    sources: string[];
  };
  const files = sources.map(source =>
    source.replace(process.cwd(), '').split(path.sep).join('/'),
  );
  refuseAny(
    'The source map does not list',
    ['/App.tsx'].filter(file => !files.includes(file)),
  );
  refuseAny(
    'The release bundle holds development code',
    files.filter(file => /^\/(dev|test|bench|scripts|functions)\//.test(file)),
  );
  // Auth would register with one copy, and be looked for in the other at launch.
  refuseAny(
    'The release bundle holds a second copy of Firebase',
    files.filter(file => file.includes('/@firebase/app/')).slice(1),
  );
  // As in a native release build, debug information goes to a source map.
  await runStep(HERMESC, [
    optimisation,
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecode,
    bundle,
  ]);
  return bytecode;
}
