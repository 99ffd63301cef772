import { once } from 'node:events';
import http from 'node:http';
import { connect, constants, createServer } from 'node:http2';
import net from 'node:net';
import protos from '@google-cloud/firestore/build/protos/v1.json';
import protobuf from 'protobufjs';
import { HOST, originOf } from '../../dev/ports';

const FRAME_HEADER_BYTES = 5;
const HTTP2_PREFACE = 'PRI ';
/** Removing a listener that the rules have just ended gets no answer. */
const LONGEST_TURN_MS = 3_000;
const WRITES = ['Commit', 'BatchWrite'];

const root = protobuf.Root.fromJSON(protos);
const { methods } = root.lookupService('google.firestore.v1.Firestore');
const { CURRENT, REMOVE } = root.lookupEnum('TargetChangeType').values;

/** A gRPC stream's chunks can split or join its messages. */
export function eachMessage(stream, type, onMessage) {
  let rest = Buffer.alloc(0);
  stream.on('data', chunk => {
    rest = Buffer.concat([rest, chunk]);
    while (rest.length >= FRAME_HEADER_BYTES) {
      const end = FRAME_HEADER_BYTES + rest.readUInt32BE(1);
      if (rest.length < end) {
        return;
      }
      const frame = rest.subarray(0, end);
      onMessage(type.decode(frame.subarray(FRAME_HEADER_BYTES)), frame);
      rest = rest.subarray(end);
    }
  });
}

/** Lets in any number of one kind at a time. Entering resolves to the function that leaves. */
function oneKindAtATime() {
  const waiting = [];
  const timers = new Set();
  let inside;
  return async function enter(kind) {
    while (timers.size > 0 && inside !== kind) {
      await new Promise(wake => waiting.push(wake));
    }
    function leave() {
      if (timers.delete(timer) && timers.size === 0) {
        waiting.splice(0).forEach(wake => wake());
      }
    }
    const timer = setTimeout(leave, LONGEST_TURN_MS).unref();
    timers.add(timer);
    inside = kind;
    return leave;
  };
}

/** Adding or removing a listener holds its turn until the emulator has answered in full. */
function forwardListens({ method, stream, upstream }, enter) {
  const turns = {};
  const end = key => turns[key]?.();
  let forwarded = Promise.resolve();
  let previous;

  eachMessage(stream, method.resolvedRequestType, (request, frame) => {
    const key = request.addTarget
      ? `add ${request.addTarget.targetId}`
      : `remove ${request.removeTarget}`;
    forwarded = forwarded.then(async () => {
      turns[key] = await enter('listen');
      return upstream.destroyed ? end(key) : upstream.write(frame);
    });
  });
  eachMessage(upstream, method.resolvedResponseType, ({ targetChange }) => {
    if (targetChange?.targetChangeType === REMOVE) {
      end(`add ${targetChange.targetIds}`);
      end(`remove ${targetChange.targetIds}`);
    }
    // One more message follows the one that says a listener is current.
    if (previous?.targetChangeType === CURRENT) {
      end(`add ${previous.targetIds}`);
    }
    previous = targetChange;
  });
  stream.on('end', () => forwarded.then(() => upstream.end()));
  upstream.on('close', () => Object.keys(turns).forEach(end));
}

function relayAnswers({ stream, upstream }) {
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
  stream.on('close', () => upstream.resume().close(constants.NGHTTP2_CANCEL));
}

/** The lite client speaks REST on the same port, and only reads. */
function relayRest(port, meter) {
  return http.createServer((request, response) => {
    const { method, url: path, headers } = request;
    const upstream = http.request(
      { host: HOST, port, method, path, headers, agent: false },
      answer => {
        if (answer.statusCode === 200) {
          meter?.onRestAnswer(answer);
        }
        answer.pipe(response.writeHead(answer.statusCode, answer.headers));
      },
    );
    request.pipe(upstream.on('error', () => response.destroy()));
  });
}

/**
 * Has writes and new listeners take turns at the Firestore emulator. When they overlap, it can
 * garble the listener's stream or never tell it of the write.
 */
export async function startProxy(emulatorPort, meter?) {
  const emulator = connect(originOf(emulatorPort), { maxSessionMemory: 256 });
  const connections = new Set([emulator]);
  const enter = oneKindAtATime();

  const grpc = createServer({ maxSessionMemory: 256 }).on(
    'stream',
    async (stream, headers) => {
      stream.on('error', () => {});
      const method = methods[headers[':path'].split('/').at(-1)].resolve();
      const leave = WRITES.includes(method.name)
        ? await enter('write')
        : () => {};
      if (stream.destroyed || emulator.destroyed) {
        return leave();
      }
      const upstream = emulator.request(headers);
      upstream.on('error', () => {}).on('close', leave);
      const call = { method, headers, stream, upstream };
      meter?.onCall(call);
      relayAnswers(call);
      if (method.name === 'Listen') {
        forwardListens(call, enter);
      } else {
        stream.pipe(upstream);
      }
    },
  );
  const rest = relayRest(emulatorPort, meter);
  const proxy = net.createServer(socket => {
    connections.add(socket.on('error', () => {}));
    socket.once('readable', () => {
      const opening = socket.read() ?? '';
      socket.unshift(opening);
      (String(opening).startsWith(HTTP2_PREFACE) ? grpc : rest).emit(
        'connection',
        socket,
      );
    });
  });
  await once(proxy.listen(0, HOST), 'listening');

  return {
    port: proxy.address().port,
    stop() {
      connections.forEach(connection => connection.destroy());
      proxy.close();
    },
  };
}
