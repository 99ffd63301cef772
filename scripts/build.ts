import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { run, runMain } from '../dev/stack/processes';
import { buildFunctions, refuseAny } from './buildFunctions';
import { HERMESC } from './hermesc';

async function buildPhoneBundle(platform: 'ios' | 'android'): Promise<void> {
  const bundle = `build/${platform}.bundle`;
  await run('react-native', [
    'bundle',
    '--platform',
    platform,
    '--dev',
    'false',
    '--minify',
    'true',
    '--entry-file',
    'index.js',
    '--bundle-output',
    bundle,
    '--sourcemap-output',
    `${bundle}.map`,
    '--assets-dest',
    `build/${platform}-assets`,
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
  await run(HERMESC, [
    '-O0',
    '-w',
    '-emit-binary',
    '-out',
    `build/${platform}.hbc`,
    bundle,
  ]);
}

runMain(async () => {
  mkdirSync('build', { recursive: true });
  await buildFunctions();
  await buildPhoneBundle('ios');
  await buildPhoneBundle('android');
  console.log(
    'Built build/ios.bundle, build/android.bundle and functions/build/prod.',
  );
});
