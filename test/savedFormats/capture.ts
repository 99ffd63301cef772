import { mkdirSync, writeFileSync } from 'node:fs';
import { setTimeout as pause } from 'node:timers/promises';
import { startBackend } from '../../dev/stack/emulators';
import { enterStack, portsFor } from '../../dev/stack/environment';
import { runMain } from '../../dev/stack/processes';
import { addIdea } from '../../src/data/actions/content';
import { updateDocument } from '../../src/data/actions/documents';
import { setDone } from '../../src/data/actions/inbox';
import { saveMission } from '../../src/data/actions/missions';
import { sendReply, typedReply } from '../../src/data/actions/replies';
import { askQuestion } from '../../src/data/copilot/chats';
import { NO_FACTS, signUpForCopilot } from '../support/copilot';
import { INBOX_PLATFORMS } from '../support/names';
import { startPhone } from '../support/phone';
import { startWorld } from '../support/world';

async function documentsUnder(parent) {
  const found = {};
  for (const collection of await parent.listCollections()) {
    for (const doc of (await collection.get()).docs) {
      Object.assign(
        found,
        { [doc.ref.path]: doc.data() },
        await documentsUnder(doc.ref),
      );
    }
  }
  return found;
}

/** Uses every collection, then leaves work waiting on an offline phone. */
async function liveADay(world) {
  const creator = await signUpForCopilot(world.signUp, world, [
    { title: 'Which lens?', body: 'The 35 mm.' },
  ]);
  for (const platformKey of INBOX_PLATFORMS) {
    await creator.addAccount(platformKey, [
      { text: `Which lens, on ${platformKey}?` },
    ]);
  }
  await world.runTasks();
  const [answered, drafted, waiting] = await creator.stored('items');
  await creator.api('replies.send', creator.confirm(answered, 'Already sent'));
  await creator.ask('draft', { itemId: drafted.id });
  await creator.ask('brief', {});
  await world.runTasks();

  const phone = await startPhone(world, creator);
  const { copy } = phone;
  await addIdea(copy, 'idea', { title: 'Studio tour' });
  await saveMission(copy, '2027-01-07', [
    { id: 'film', text: 'Film it', link: 'pipeline', done: false },
  ]);
  await askQuestion(copy, undefined, 'Which lens?', NO_FACTS);
  await pause(5_000);

  phone.setOnline(false);
  await updateDocument(copy, 'content', phone.list('content')[0], {
    body: 'Edited offline',
  });
  await setDone(copy, [drafted.id], true);
  await sendReply(copy, {
    replyId: 'waiting',
    item: waiting,
    body: 'Confirmed offline',
  });
  await phone.data.local.set(
    typedReply(creator.workspaceId, drafted),
    'Half typed',
  );
  await phone.stop();
  return phone.storage;
}

// Usage, once for each released format: npx tsx test/savedFormats/capture.ts v2
runMain(async () => {
  const folder = `test/savedFormats/${process.argv[2]}`;
  mkdirSync(folder);
  const ports = portsFor('test');
  enterStack(ports);
  await startBackend(ports);
  const world = await startWorld();
  const storage = await liveADay(world);
  writeFileSync(
    `${folder}/phone.json`,
    JSON.stringify(Object.fromEntries(storage.entries), null, 2),
  );
  writeFileSync(
    `${folder}/firestore.json`,
    JSON.stringify(await documentsUnder(world.db), null, 2),
  );
});
