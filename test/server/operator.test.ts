import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect } from 'vitest';
import { createActor, emulatedBackend } from '../../dev/actors';
import { PROJECT_ID } from '../../dev/ports';
import { platformOf } from '../../src/domain/platforms';
import { uniqueName } from '../support/names';
import { test } from './fixtures';

async function operate(script, projectId, ...words) {
  const { stdout } = await promisify(execFile)(process.execPath, [
    '--import',
    'tsx',
    `scripts/${script}.ts`,
    '--project',
    projectId,
    ...words,
  ]);
  return stdout;
}

test('the grant command gives a plan and takes it back', async () => {
  const { api, email, workspaceId } = await createActor(emulatedBackend(), {
    email: `${uniqueName()}@demo.test`,
    name: 'Ada',
  });
  expect(await operate('grant', PROJECT_ID, email, 'elite', '7')).toMatch(
    /has Elite until/,
  );
  await api('sync.refresh', { workspaceId });
  expect(await operate('grant', PROJECT_ID, email, 'none')).toMatch(
    /no active plan/,
  );
  await expect(api('sync.refresh', { workspaceId })).rejects.toMatchObject({
    code: 'planRequired',
  });
  await expect(operate('grant', PROJECT_ID, email, 'gold')).rejects.toThrow(
    /The tier is one of/,
  );
});

test('the flags command changes only what it names, refuses typos and resets', async ({
  world,
  creator,
}) => {
  const flags = (...words) => operate('flags', world.projectId, ...words);
  const served = async () =>
    platformOf('twitch', (await creator.api('platforms.list', {})).platforms);
  await flags('twitch', 'status=coming_soon');
  await flags('twitch', 'signIn={"browser":"system"}', 'supportsReply=true');
  await expect(flags('twitch', 'staus=live')).rejects.toThrow(/Invalid key/);
  await expect(flags('twich', 'status=live')).rejects.toThrow(/no platform/);
  expect(await served()).toMatchObject({
    name: 'Twitch',
    status: 'coming_soon',
    supportsReply: true,
    signIn: { browser: 'system' },
  });
  await flags('twitch', 'reset');
  expect(await served()).toEqual(platformOf('twitch'));
});
