import { emulatedBackend } from '../../dev/actors';
import { DEMO_KNOWLEDGE } from '../../dev/demo/knowledge';
import { signUpForCopilot } from '../support/copilot';
import { expect, signUp, standIns, test } from './fixtures';

test('the brief, ideas and insights rest on the workspace, and each record is created once', async ({
  app,
  page,
}) => {
  const creator = await signUpForCopilot(
    signUp,
    emulatedBackend(),
    DEMO_KNOWLEDGE,
  );
  const questions = [
    'What size softbox?',
    'Which softbox size is that?',
    'Best softbox size for a desk?',
  ].map(text => ({ text }));
  await creator.addAccount(
    'mastodon',
    [...questions, { text: 'Is my secret safe?', type: 'dm' }],
    { followers: 3_690 },
  );
  await expect.poll(() => creator.stored('items')).toHaveLength(4);
  await app.signIn(creator);
  await expect(app.text(/^Make an idea or FAQ of/)).toBeVisible();

  await app.tab('Copilot').click();
  await app.button('Generate operating brief').click();
  const action = page
    .getByTestId('brief-action')
    .filter({ hasText: 'It came up' });
  await expect(action).toContainText('It came up 3× this week.');
  await action.getByRole('button', { name: 'Add to pipeline' }).click();
  await action.getByRole('button', { name: 'Add to mission' }).click();
  await app.inspect('brief-replace');
  await app
    .sheet('Replace which action?')
    .button(/^Answer/)
    .click();
  await expect(action).toContainText('In today’s mission');
  await expect(action).toContainText('In pipeline');
  await app.inspect('brief');
  await app.button('Generate again').click();
  await expect.poll(() => standIns.model.calls(creator.name)).toHaveLength(2);
  await expect(app.button('Generate again')).toBeEnabled();
  await expect(action).toContainText('In pipeline');
  await expect
    .poll(() => creator.stored('content'))
    .toMatchObject([{ stage: 'idea' }]);
  await app.button('Back').click();

  await app.tab('Analytics').click();
  await expect(page.getByTestId('insights')).toContainText('3,690 followers');
  await page.getByTestId('insights').scrollIntoViewIfNeeded();
  await app.inspect('analytics-insights');

  await app.tab('Inbox').click();
  await app.button('Inbox Health 0').click();
  await expect(app.sheet('Inbox Health')).toContainText(
    'Answer 4 messages from this week to raise it to 100.',
  );
  await app.inspect('inbox-health');
  await app.button('Show them').click();
  await expect(app.choice('Unanswered 4')).toBeChecked();

  await app.tab('Pipeline').click();
  await app.button('New post').click();
  await app.button('Ideas from Copilot').click();
  await expect(app.sheet('Ideas from Copilot')).toContainText('softbox');
  await app.inspect('editor-ideas');
  await app.button('Use in this post').first().click();
  await expect(app.field('Title')).toHaveValue(/^A 60-second answer/);
  expect(
    JSON.stringify(await standIns.model.calls(creator.name)),
  ).not.toContain('secret');
});
