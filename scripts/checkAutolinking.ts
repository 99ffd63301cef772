import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { dependencies } from '../package.json';
import { refuseAny } from './refuseAny';

type Platform = 'ios' | 'android';

function ask<Answer>(command: string, platform: Platform): Answer {
  return JSON.parse(
    execFileSync(
      'expo-modules-autolinking',
      [command, '--platform', platform, '--json'],
      { encoding: 'utf8' },
    ),
  );
}

/** Asks what CocoaPods or Gradle would ask, which needs neither SDK. */
export function checkAutolinking(platform: Platform): void {
  const libraries = Object.keys(
    ask<{ dependencies: object }>('react-native-config', platform).dependencies,
  );
  const { modules } = ask<{ modules: { packageName: string }[] }>(
    'resolve',
    platform,
  );
  const linked = [
    ...libraries,
    ...modules.map(({ packageName }) => packageName),
  ];
  refuseAny(
    `Native code would be left out of the ${platform} app`,
    Object.keys(dependencies).filter(
      name =>
        !linked.includes(name) &&
        (platform === 'ios' ? ['ios', 'apple'] : ['android']).some(folder =>
          existsSync(`node_modules/${name}/${folder}`),
        ),
    ),
  );
  refuseAny(
    `The ${platform} app would link libraries that package.json does not declare`,
    libraries.filter(name => !(name in dependencies)),
  );
  refuseAny(
    'A native library is installed in two versions',
    ask<{ duplicates: { name: string }[] }>('verify', platform).duplicates.map(
      ({ name }) => name,
    ),
  );
}
