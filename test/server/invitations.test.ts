import { expect } from 'vitest';
import { createTeam } from '../../dev/teams';
import { readMailer } from '../../functions/src/mail/mailer';
import { DAY_MS } from '../../src/domain/time';
import { uniqueName } from '../support/names';
import { test as base } from './fixtures';

const test = base.extend({
  team: async ({ world }, use) => {
    const owner = await world.signUp({ tier: 'elite' });
    const workspaceId = await createTeam(owner, [], {
      name: 'Hålden\r\nBcc: other@demo.test',
    });
    await use({
      owner,
      workspaceId,
      invite: email => owner.api('invitations.send', { workspaceId, email }),
    });
  },
});

test('someone invited before signing up is mailed once, and joins with no plan', async ({
  world,
  creator: stranger,
  team: { owner, workspaceId, invite },
}) => {
  const email = `${uniqueName()}@demo.test`;
  expect(await invite(` ${email.toUpperCase()} `)).toMatchObject({
    wasMailed: true,
    invitations: [{ email }],
  });
  expect(world.standIns.mail.received()).toMatchObject([
    {
      to: [email],
      subject:
        'Maya Okoro invited you to Hålden Bcc: other@demo.test on Creator Inbox',
    },
  ]);
  await expect(
    stranger.api('invitations.accept', { workspaceId }),
  ).rejects.toMatchObject({ code: 'notFound' });

  const leo = await world.signUp({ email, name: 'Leo Park', tier: 'none' });
  expect(await leo.api('invitations.received', {})).toMatchObject({
    invitations: [{ workspaceId, inviterName: 'Maya Okoro' }],
  });
  await leo.api('invitations.accept', { workspaceId });
  await leo.api('invitations.accept', { workspaceId });
  await leo.api('sync.refresh', { workspaceId });
  expect(await owner.stored('members', workspaceId)).toMatchObject([
    { name: 'Leo Park', role: 'member' },
    { role: 'owner' },
  ]);
  expect(await leo.api('invitations.sent', { workspaceId })).toEqual({
    invitations: [],
  });
  await expect(invite(email)).rejects.toThrow('already a member');
});

test('an unverified address learns no names, and can neither accept nor decline', async ({
  world,
  team: { workspaceId, invite },
}) => {
  const claimant = await world.signUp({ emailVerified: false });
  await invite(claimant.email);
  expect(await claimant.api('invitations.received', {})).toEqual({
    invitations: [],
    awaitsVerification: true,
  });
  for (const route of ['invitations.accept', 'invitations.decline']) {
    await expect(claimant.api(route, { workspaceId })).rejects.toThrow(
      'Verify your email',
    );
  }
});

test('a cancelled, declined or expired invitation admits nobody', async ({
  world,
  creator,
  team: { owner, workspaceId, invite },
}) => {
  for (const end of [
    () =>
      owner.api('invitations.cancel', { workspaceId, email: creator.email }),
    () => creator.api('invitations.decline', { workspaceId }),
    () => world.clock.advance(7 * DAY_MS),
  ]) {
    await invite(creator.email);
    await end();
    expect((await creator.api('invitations.received', {})).invitations).toEqual(
      [],
    );
    await expect(
      creator.api('invitations.accept', { workspaceId }),
    ).rejects.toThrow('expired or was cancelled');
  }
});

test('an invitation stands when its mail fails, and both limits are named', async ({
  world,
  team: { invite },
}) => {
  world.clock.advance(DAY_MS - (world.clock.now() % DAY_MS));
  expect(await invite('leo@bounce.test')).toMatchObject({
    wasMailed: false,
    invitations: [{ email: 'leo@bounce.test' }],
  });
  world.server.mailer = undefined;
  for (let n = 0; n < 48; n++) {
    await invite(`person${n % 23}@demo.test`);
  }
  await expect(invite('one-more@demo.test')).rejects.toThrow('25 members');
  await expect(invite('person0@demo.test')).rejects.toThrow(
    '50 invitations a day',
  );
});

test('release mail settings name what is wrong, and never send without TLS', async ({
  world,
}) => {
  const SMTP_URL = `smtp://user:p%40ss@127.0.0.1:${world.mailPort}`;
  expect(readMailer({ SMTP_URL: 'none' })).toBeUndefined();
  expect(() => readMailer({ SMTP_URL: 'mail.example' })).toThrow(
    'Set SMTP_URL',
  );
  expect(() => readMailer({ SMTP_URL })).toThrow('Set MAIL_FROM');
  await expect(
    readMailer({ SMTP_URL, MAIL_FROM: 'app@demo.test' }).send({
      to: 'leo@demo.test',
      subject: 'Hi',
      text: 'Hi',
    }),
  ).rejects.toThrow('STARTTLS');
  expect(world.standIns.mail.received()).toEqual([]);
});
