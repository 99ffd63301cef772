import { PassThrough } from 'node:stream';
import { json } from 'node:stream/consumers';
import { setTimeout as pause } from 'node:timers/promises';
import { eachMessage } from './firestoreProxy';

const LATE_FRAMES_MS = 100;

const nothing = () => ({
  server: { reads: 0, writes: 0, deletes: 0 },
  client: { reads: 0, writes: 0, deletes: 0 },
});

function readsToCount({ aggregateFields }) {
  const [{ integerValue }] = Object.values(aggregateFields);
  return Math.max(1, Math.ceil(Number(integerValue) / 1000));
}

/** Counts one call as Firestore bills it. */
function bill({ method, stream, upstream }, tally) {
  const unanswered = [];
  // The emulator sends a whole result again when one of its documents changes.
  const delivered = new Set();
  let hasDocument = false;

  eachMessage(
    stream,
    method.resolvedRequestType,
    ({ writes }) => writes?.length && unanswered.push(writes),
  );
  eachMessage(
    upstream,
    method.resolvedResponseType,
    ({ found, missing, document, documentChange, result, writeResults }) => {
      if (found || missing || document) {
        hasDocument = true;
        tally().reads++;
      } else if (documentChange) {
        const { name, updateTime } = documentChange.document;
        const version = JSON.stringify([
          documentChange.targetIds,
          name,
          updateTime,
        ]);
        tally().reads += Number(!delivered.has(version));
        delivered.add(version);
      } else if (result?.aggregateFields) {
        tally().reads += readsToCount(result);
      } else if (writeResults?.length) {
        unanswered
          .shift()
          ?.forEach(write => tally()[write.delete ? 'deletes' : 'writes']++);
      }
    },
  );
  upstream.on('end', () => {
    tally().reads += Number(method.name === 'RunQuery' && !hasDocument);
  });
}

/** Counts the billed operations among a proxy's calls, apart from the reads that rules make. */
export function createMeter() {
  let counts = nothing();
  return {
    onCall(call) {
      const caller = /Bearer owner/.test(call.headers.authorization ?? '')
        ? 'server'
        : 'client';
      bill(call, () => counts[caller]);
    },
    async onRestAnswer(answer) {
      const parts = [await json(answer.pipe(new PassThrough()))].flat();
      counts.client.reads += parts[0].result
        ? readsToCount(parts[0].result)
        : Math.max(1, parts.filter(part => part.document).length);
    },
    /** Reads, writes and deletes while `work` runs, for `server` and `client`. Measure one thing at a time. */
    async cost(work) {
      counts = nothing();
      await work();
      await pause(LATE_FRAMES_MS);
      return structuredClone(counts);
    },
  };
}
