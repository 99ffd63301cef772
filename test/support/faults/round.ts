import { setTimeout as pause } from 'node:timers/promises';
import { runSweep } from '../../../functions/src/tasks';
import { sendReply } from '../../../src/data/actions/replies';
import { needsReconnect } from '../../../src/domain/records/connection';
import { composeReply } from '../../../src/domain/replyText';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/time';
import { newId } from '../../../src/utils/newId';
import { messages, syncedAccount } from '../accounts';
import { INBOX_PLATFORMS } from '../names';
import { startPhone } from '../phone';
import { seededRandom } from '../random';
import { startWorld } from '../world';
import { judge } from './judge';
import { SEND_FAULTS, SYNC_FAULTS } from './kinds';

const FAULT_SHARE = 0.55;
const WAVE_GAP_MS = 15 * MINUTE_MS;

async function until(isDone) {
  for (const deadline = Date.now() + MINUTE_MS; !isDone(); await pause(5)) {
    if (Date.now() > deadline) {
      throw new Error(`Gave up waiting for ${isDone}`);
    }
  }
}

const isIdle = phone =>
  phone.outbox.actions.get().every(action => action.problem);

/** Runs `ask` and the tasks that it queues, under `fault`. True if the fault really struck. */
async function under(run, account, fault, ask) {
  const { world } = run;
  const spoiled = () =>
    [...account.requests(), ...world.apiTraffic.requests('api')].filter(
      request => request.fault,
    ).length;
  const spoiledBefore = spoiled();
  const struck = [
    fault.before?.(run, account),
    await ask(),
    await fault.queued?.(run),
  ];
  await world.runTasks();
  account.heal();
  return struck.includes(true) || spoiled() > spoiledBefore;
}

/** A worker that dies holding a single-use refresh token ends the session, and the user signs in again. */
async function recover({ world, creator, accounts }, waitMs) {
  await world.sweepAfter(waitMs);
  for (const { connection, platformKey, handle } of accounts) {
    if (needsReconnect(await connection())) {
      await creator.connect(platformKey, handle);
      await world.runTasks();
    }
  }
}

async function receiveAll(run, total) {
  const { world, random, accounts, incoming, tally } = run;
  for (let turn = 0; incoming.length < total; turn++) {
    const account = accounts[turn % accounts.length];
    const count = Math.min(
      total - incoming.length,
      random.pick([5, 20, 40, 130]),
    );
    world.clock.advance(WAVE_GAP_MS);
    incoming.push(...account.receive(messages(count, world.clock.now())));
    const fault = random.chance(FAULT_SHARE) ? random.pick(SYNC_FAULTS) : {};
    tally.syncs++;
    tally.faultySyncs += Number(
      await under(run, account, fault, () => runSweep(world.server)),
    );
  }
  await recover(run, WAVE_GAP_MS);
}

async function confirmOn(run, phone, item, typed) {
  const reply = { replyId: newId(), item, body: composeReply(item, typed) };
  run.confirmed.push(reply);
  // A double tap.
  await Promise.all([
    sendReply(phone.copy, reply),
    sendReply(phone.copy, reply),
  ]);
}

async function sendOne(run, item) {
  const { world, creator, random, phones, tally } = run;
  const account = run.accounts.find(
    ({ connectionId }) => connectionId === item.connectionId,
  );
  const fault = random.chance(FAULT_SHARE) ? random.pick(SEND_FAULTS) : {};
  const struck = await under(run, account, fault, async () => {
    await Promise.all([
      // Creators say the same thing to many people.
      confirmOn(
        run,
        phones[0],
        item,
        random.pick(['Thank you!', `About “${item.text}”: yes 🎉`]),
      ),
      fault.phone === 'hasRival' &&
        confirmOn(run, phones[1], item, 'From the other phone'),
    ]);
    if (fault.phone === 'restarts') {
      await pause(random.below(20));
      await phones[0].stop();
      phones[0] = await startPhone(world, creator, {
        storage: phones[0].storage,
      });
    }
    await until(() => phones.every(isIdle));
    return !!fault.phone;
  });
  tally.sends++;
  tally.faultySends += Number(struck);
  if (
    struck &&
    !(await world.db.collection('sendJobs').where('dueAt', '>', 0).get()).empty
  ) {
    await recover(run, MINUTE_MS);
  }
}

/** One creator with three accounts and two phones, receiving and answering while things go wrong. */
export async function faultRound(seed, { sends, items }) {
  const world = await startWorld({ youtubeDailyUnits: 1_000_000 });
  const phones = [];
  try {
    // Phones compare this clock with Firestore's, so it must never skip past the present.
    world.clock.advance(-10 * DAY_MS);
    const creator = await world.signUp();
    const accounts = [];
    for (const platformKey of INBOX_PLATFORMS) {
      accounts.push(await syncedAccount(world, creator, platformKey, []));
    }
    const tally = { sends: 0, faultySends: 0, syncs: 0, faultySyncs: 0 };
    const run = {
      world,
      creator,
      accounts,
      phones,
      tally,
      random: seededRandom(seed),
      incoming: [],
      confirmed: [],
    };
    // The emulator resends a listener's whole result at each change, so most items come after the sends.
    await receiveAll(run, sends);

    phones.push(
      await startPhone(world, creator),
      await startPhone(world, creator),
    );
    await until(() => phones.every(phone => phone.copy.isCaughtUp()));
    const open = [...phones[0].list('items')];
    while (tally.sends < sends) {
      await sendOne(run, open.splice(run.random.below(open.length), 1)[0]);
    }
    await Promise.all(phones.map(phone => phone.stop()));
    await receiveAll(run, items);
    for (const minutes of [5, 15]) {
      await recover(run, minutes * MINUTE_MS);
    }
    // What a phone shows is judged after a restart, once it has heard everything.
    for (const [index, phone] of phones.entries()) {
      phones[index] = await startPhone(world, creator, {
        storage: phone.storage,
      });
    }
    await until(() => phones.every(phone => phone.copy.isCaughtUp()));
    return { ...tally, ...(await judge(run)) };
  } finally {
    await Promise.all(phones.map(phone => phone.stop()));
    await world.stop();
  }
}
