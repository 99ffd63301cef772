import { emulatedBackend } from '../../dev/actors';
import { DEMO_KNOWLEDGE } from '../../dev/demo/knowledge';
import { seedOwned } from '../../dev/demo/ownedDocuments';
import { pdfOf } from '../support/pdf';
import { expect, signUp, test } from './fixtures';

async function importFile(app, name, buffer) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.button('Import text or PDF').click();
  await (
    await chooser
  ).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

test('with no plan, entries are imported after a preview, and edited offline without losing typing', async ({
  app,
  context,
}) => {
  const creator = await signUp({ tier: 'none' });
  await seedOwned(emulatedBackend(), creator, 'knowledge', DEMO_KNOWLEDGE);
  await app.signIn(creator);
  await app.tab('Copilot').click();
  await app.button('Knowledge Base').click();
  await expect(app.choice('All 7')).toBeVisible();
  await app.inspect('knowledge');

  await importFile(app, 'scan.pdf', pdfOf(['']));
  await expect(app.text('probably a scan')).toBeVisible();
  await importFile(
    app,
    'media kit.txt',
    Buffer.from(
      `\uFEFF${'Café rates. '.repeat(300)}\r\n\r\n${'Reach. '.repeat(400)}`,
      'utf16le',
    ),
  );
  await expect(app.choice('media kit (2 of 2)')).toBeChecked();
  await app.inspect('knowledge-import');
  await app.button('Add 2 entries').click();
  await expect(app.choice('Product facts 3')).toBeVisible();

  await context.setOffline(true);
  await app.button('Add entry').click();
  await app.choice('Sponsor note').click();
  await app.field('Text').fill('x'.repeat(5_001));
  await app.button('Save').click();
  await expect(app.text('Give it a title.')).toBeVisible();
  await expect(app.text('5,001 / 5,000')).toBeVisible();
  await app.field('Title').fill('Norra deal');
  await app.field('Text').fill('Two videos in spring.');
  await app.button('Close').click();
  await app.button('Add entry').click();
  await expect(app.field('Text')).toHaveValue('Two videos in spring.');
  await app.inspect('knowledge-entry');
  await app.button('Save').click();

  await app.button(/^Voice notes/).click();
  await app.field('How you sound').pressSequentially('Dry and brief.');
  await app.inspect('voice-notes');
  await app.sheet('Voice notes').button('Save').click();
  await expect(app.button('Voice notes, Dry and brief.')).toBeVisible();

  await app.button('Search').click();
  await app.field('Search entries').fill('luts');
  await app.button(/^Do you sell your LUTs/).click();
  await app.button('Delete').click();
  await expect(app.text('No entries match')).toBeVisible();
  await app.button('Undo').click();
  await expect(app.choice('All 1')).toBeVisible();

  await context.setOffline(false);
  await expect
    .poll(() => creator.stored('knowledge'))
    .toContainEqual(
      expect.objectContaining({ title: 'Norra deal', keywords: ['Norra'] }),
    );
  await expect.poll(() => creator.stored('knowledge')).toHaveLength(10);
  await expect
    .poll(async () =>
      (
        await creator.collection('knowledge').parent.get()
      ).get('brandKit.voiceNotes'),
    )
    .toBe('Dry and brief.');
});
