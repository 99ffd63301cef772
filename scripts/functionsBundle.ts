import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { BuildOptions } from 'esbuild';
import manifest from '../functions/package.json';

/** Split into chunks, so that a platform's libraries load only when it is used. */
export function functionsBundle(entry: string, outdir: string) {
  return {
    entryPoints: { index: entry },
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    packages: 'external',
    metafile: true,
  } satisfies BuildOptions;
}

export function writeFunctionsManifest(folder: string): void {
  mkdirSync(folder, { recursive: true });
  writeFileSync(
    path.join(folder, 'package.json'),
    JSON.stringify(
      {
        ...manifest,
        type: 'module',
        main: 'index.js',
        engines: { node: '22' },
      },
      null,
      2,
    ),
  );
}
