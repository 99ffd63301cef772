import { emulatedBackend } from '../../dev/actors';
import { DEMO_KNOWLEDGE } from '../../dev/demo/knowledge';
import { signUpForCopilot } from '../support/copilot';
import { expect, signUp, standIns, test } from './fixtures';

const arrange = () =>
  signUpForCopilot(signUp, emulatedBackend(), DEMO_KNOWLEDGE);

async function ask(app, question) {
  await app.field('Your question').fill(question);
  await app.button('Ask').click();
}

test('acceptance 6: an AI draft that is not confirmed is not sent, and its item is drafted', async ({
  app,
}) => {
  const creator = await arrange();
  const { handle } = await creator.addAccount('bluesky', [
    {
      from: 'Priya Nair',
      text: 'Does the key light’s fan get picked up by your mic?',
    },
  ]);
  await app.openInbox(creator);
  await app.row('key light').click();
  await app.button('Draft with AI').click();
  await expect(app.text('AI draft, not sent')).toBeVisible();
  await expect(app.field('Your reply')).toHaveValue(
    /^Thanks, Priya! The key light’s fan stays off/,
  );
  await expect(app.button('Source: Lumora P60 fan noise')).toBeVisible();
  await app.inspect('thread-draft');
  await app.button('Shorter').click();
  await expect(app.field('Your reply')).toHaveValue(
    'The key light’s fan stays off below 60%.',
  );

  await app.button('Back').click();
  await expect(app.row('key light')).toContainText('Drafted');
  expect(await creator.stored('items')).toMatchObject([{ state: 'drafted' }]);
  expect(await standIns.bluesky.posted(handle)).toEqual([]);
});

test('a draft waits beside typed text, and what it made up is flagged before Send', async ({
  app,
}) => {
  const creator = await arrange();
  const { handle } = await creator.addAccount('bluesky', [
    { text: 'Any discount?' },
  ]);
  await standIns.model.script(creator.name, {
    content: JSON.stringify({ text: 'Use SAVE50 today.', sources: [] }),
  });
  await app.openInbox(creator);
  await app.row('Any discount?').click();
  await app.field('Your reply').fill('My own words');
  await app.button('Draft with AI').click();
  await expect(app.text('Use SAVE50 today.')).toBeVisible();
  await expect(app.field('Your reply')).toHaveValue('My own words');
  await app.inspect('thread-draft-beside');

  await app.button('Replace my text with this').click();
  await app.button('Send').click();
  await expect(app.sheet('Send this reply?')).toContainText(
    'Not in your knowledge base or this thread: the code SAVE50',
  );
  await app.sheet('Send this reply?').button('Cancel').click();
  await expect(app.sheet('Send this reply?')).toBeHidden();
  await app.reply('None today.');
  await expect
    .poll(() => standIns.bluesky.posted(handle))
    .toMatchObject([{ text: 'None today.' }]);
  await expect(app.field('Your reply')).toHaveValue('');
  await expect
    .poll(() => creator.stored('replies'))
    .toMatchObject([{ state: 'sent' }]);
});

test('acceptance 7: the copilot asks for consent, then cites the gambling rule', async ({
  app,
  creator,
}) => {
  await app.signIn(creator);
  await app.tab('Copilot').click();
  await app.inspect('copilot-empty');
  await app.button('Knowledge Base').click();
  await app.inspect('knowledge-empty');
  await app.button('Add entry').click();
  await app.field('Title').fill('No gambling sponsors');
  await app.field('Text').fill('No casinos, betting apps or loot boxes.');
  await app.button('Save').click();
  await expect.poll(() => creator.stored('knowledge')).toHaveLength(1);
  await app.button('Back').click();

  await ask(app, 'Should I take a gambling deal?');
  await expect(app.sheet('Use Copilot?')).toContainText('Demo model');
  await app.inspect('copilot-consent');
  await app.sheet('Use Copilot?').button('Allow').click();
  await expect(app.button('Source: No gambling sponsors')).toBeVisible();
  await app.inspect('copilot-answer');

  await app.button('Report this answer').click();
  await app.inspect('copilot-report');
  await app.button('Wrong or misleading').click();
  await expect
    .poll(
      async () =>
        (
          await emulatedBackend()
            .db.collection('aiReports')
            .where('userId', '==', creator.id)
            .get()
        ).size,
    )
    .toBe(1);
  await app.button('Source: No gambling sponsors').click();
  await expect(app.field('Text')).toHaveValue(
    'No casinos, betting apps or loot boxes.',
  );
});

test('an answer streams and can be stopped, a failure keeps the question, and chats open offline', async ({
  app,
  page,
  context,
}) => {
  const creator = await arrange();
  await standIns.model.script(
    creator.name,
    { content: `Slowly ${'word '.repeat(500)}`, wordMs: 100 },
    { finishReason: 'length' },
    { content: 'Done ![x](https://elsewhere.example/a.png) now.' },
  );
  await app.signIn(creator);
  await app.tab('Copilot').click();
  await ask(app, 'Tell me everything');
  await expect(page.getByTestId('answer-in-progress')).toContainText(
    'Slowly word word',
  );
  await app.button('Stop').click();
  await expect(app.text('Stopped before it finished.')).toBeVisible();

  await app.button('Regenerate').click();
  await expect(app.text('was cut off')).toBeVisible();
  await expect(app.text('Tell me everything')).toBeVisible();
  await app.inspect('copilot-failed');
  await app.button('Try again').click();
  await expect(page.getByTestId('answer')).toContainText('Done now.');
  await expect(page.locator('img[src*="elsewhere"]')).toHaveCount(0);

  await app.button('Chats').click();
  await app.button('New chat').click();
  await context.setOffline(true);
  await expect(app.text('Copilot needs a connection')).toBeVisible();
  await expect(app.sheet('Chats')).toBeHidden();
  await app.button('Chats').click();
  await app.inspect('copilot-chats');
  await app.button(/^Tell me everything/).click();
  await expect(page.getByTestId('answer')).toContainText('Done now.');
});
