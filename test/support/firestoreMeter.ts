import { once } from 'node:events';
import { connect, constants, createServer } from 'node:http2';
import { setTimeout as pause } from 'node:timers/promises';
import protos from '@google-cloud/firestore/build/protos/v1.json';
import protobuf from 'protobufjs';
import { HOST, originOf } from '../../dev/ports';
import { currentPorts } from '../../dev/stack/environment';

const FRAME_HEADER_BYTES = 5;
const LATE_FRAMES_MS = 100;

const nothing = () => ({
  server: { reads: 0, writes: 0, deletes: 0 },
  client: { reads: 0, writes: 0, deletes: 0 },
});

/** Gives a listener for a gRPC stream's chunks, which can split or join its messages. */
function eachMessage(type, onMessage) {
  let rest = Buffer.alloc(0);
  return chunk => {
    rest = Buffer.concat([rest, chunk]);
    while (rest.length >= FRAME_HEADER_BYTES) {
      const end = FRAME_HEADER_BYTES + rest.readUInt32BE(1);
      if (rest.length < end) {
        return;
      }
      onMessage(type.decode(rest.subarray(FRAME_HEADER_BYTES, end)));
      rest = rest.subarray(end);
    }
  };
}

/** Counts one call as Firestore bills it. */
function bill(method, stream, upstream, tally) {
  const unanswered = [];
  // The emulator sends a whole result again when one of its documents changes.
  const delivered = new Set();
  let hasDocument = false;

  stream.on(
    'data',
    eachMessage(
      method.resolvedRequestType,
      ({ writes }) => writes?.length && unanswered.push(writes),
    ),
  );
  upstream.on(
    'data',
    eachMessage(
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
          tally().reads += Math.max(
            1,
            Math.ceil(
              Number(Object.values(result.aggregateFields)[0].integerValue) /
                1000,
            ),
          );
        } else if (writeResults?.length) {
          unanswered
            .shift()
            ?.forEach(write => tally()[write.delete ? 'deletes' : 'writes']++);
        }
      },
    ),
  );
  upstream.on('end', () => {
    tally().reads += Number(method.name === 'RunQuery' && !hasDocument);
  });
}

function relay(stream, upstream) {
  let trailers = {};
  upstream.on('trailers', received => (trailers = received));
  upstream.on('response', headers => {
    if (stream.destroyed) {
      return;
    }
    if ('grpc-status' in headers) {
      stream.respond(headers, { endStream: true });
    } else {
      stream.respond(headers, { waitForTrailers: true });
      upstream.pipe(stream);
    }
  });
  stream.on('wantTrailers', () => stream.sendTrailers(trailers));
  stream.on('close', () => upstream.close(constants.NGHTTP2_CANCEL));
  [stream, upstream].forEach(side => side.on('error', () => {}));
  stream.pipe(upstream);
}

/** A proxy for the Firestore emulator that counts billed operations, apart from the reads that rules make. */
export async function startMeter() {
  const service = protobuf.Root.fromJSON(protos).lookupService(
    'google.firestore.v1.Firestore',
  );
  const emulator = connect(originOf(currentPorts().firestore));
  const sessions = new Set([emulator]);
  let counts = nothing();

  const proxy = createServer()
    .on('session', session => sessions.add(session))
    .on('stream', (stream, headers) => {
      const upstream = emulator.request(headers);
      const caller = /Bearer owner/.test(headers.authorization ?? '')
        ? 'server'
        : 'client';
      bill(
        service.methods[headers[':path'].split('/').at(-1)].resolve(),
        stream,
        upstream,
        () => counts[caller],
      );
      relay(stream, upstream);
    });
  await once(proxy.listen(0, HOST), 'listening');

  return {
    port: proxy.address().port,
    /** Reads, writes and deletes while `work` runs, for `server` and `client`. Measure one thing at a time. */
    async cost(work) {
      counts = nothing();
      await work();
      await pause(LATE_FRAMES_MS);
      return structuredClone(counts);
    },
    stop() {
      sessions.forEach(session => session.destroy());
      proxy.close();
    },
  };
}
