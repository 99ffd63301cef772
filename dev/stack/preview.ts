import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { transformAsync, type TransformOptions } from '@babel/core';
import type { InlineConfig, Plugin } from 'vite';
import { HOST, type Ports } from '../ports';

const APP_FOLDER = 'dev/browser';
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.jsx',
  '.json',
];
const moduleTypes = { '.js': 'jsx' } as const;

function babelPlugin(
  name: string,
  filter: { id: RegExp; code?: RegExp },
  optionsFor: (file: string) => TransformOptions,
): Plugin {
  return {
    name,
    enforce: 'pre',
    transform: {
      filter,
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          compact: false,
          ...optionsFor(filename),
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

/** Reanimated's compile step, which records what each worklet closes over. */
const worklets = babelPlugin(
  'worklets',
  { id: /\.[jt]sx?$/, code: /['"]worklet['"]|react-native-reanimated/ },
  file => ({
    parserOpts: {
      plugins: file.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
    },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  }),
);

/** Expo ships TypeScript whose type-only imports Vite would keep. */
const expoTypes = babelPlugin(
  'expo-types',
  { id: /expo-modules-core\/src\/ts-declarations\/.*\.ts$/ },
  () => ({ presets: ['@babel/preset-typescript'] }),
);

/** Libraries `require` their images and fonts, and expect an address back. */
const requiredAssets: Plugin = {
  name: 'required-assets',
  enforce: 'pre',
  resolveId: {
    filter: { id: /^\..*\.(png|ttf)$/ },
    handler: (id, importer = '') => path.resolve(path.dirname(importer), id),
  },
  load: {
    filter: { id: /node_modules\/.*\.(png|ttf)$/ },
    async handler(file) {
      const type = file.endsWith('.png') ? 'image/png' : 'font/ttf';
      return {
        code: `module.exports = "data:${type};base64,${await readFile(
          file,
          'base64',
        )}"`,
        moduleType: 'js',
      };
    },
  },
};

function configFor(
  ports: Ports,
  mode: 'development' | 'production',
): InlineConfig {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
    'process.env.EXPO_OS': '"web"',
  };
  const address = { host: HOST, port: ports.web, strictPort: true };
  return {
    configFile: false,
    root: APP_FOLDER,
    mode,
    define,
    logLevel: 'error',
    clearScreen: false,
    cacheDir: path.resolve(`build/cache/vite-${ports.web}`),
    plugins: [worklets, expoTypes, { ...requiredAssets, apply: 'build' }],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions },
        moduleTypes,
        plugins: [worklets, expoTypes, requiredAssets],
        transform: { define },
      },
    },
    build: {
      outDir: path.resolve(`build/preview-${ports.web}`),
      emptyOutDir: true,
      reportCompressedSize: false,
      rolldownOptions: { moduleTypes },
    },
    server: address,
    preview: address,
  };
}

/** The browser preview, reloading as files change. */
export async function servePreview(ports: Ports): Promise<() => Promise<void>> {
  const { createServer } = await import('vite');
  const server = await (
    await createServer(configFor(ports, 'development'))
  ).listen();
  return () => server.close();
}

/** The preview as a minified release build, for tests and benchmarks. */
export async function serveBuiltPreview(
  ports: Ports,
  root = APP_FOLDER,
): Promise<() => Promise<void>> {
  const { build, preview } = await import('vite');
  const config = { ...configFor(ports, 'production'), root };
  await build(config);
  const server = await preview(config);
  return () => server.close();
}
