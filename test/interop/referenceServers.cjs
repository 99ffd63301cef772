const {
  appViewPort,
  pagesPort,
  pdsPort,
  plcPort,
  unusedPort,
} = require('./addresses.cjs');

// A client id must be a public https address, so the PDS is shown where ours is really served.
const realFetch = globalThis.fetch;
globalThis.fetch = (input, init) => {
  const url = new URL(input.url ?? input);
  return url.host === 'creator-inbox.alt'
    ? realFetch(`http://127.0.0.1:${pagesPort}${url.pathname}`)
    : realFetch(input, init);
};

const {
  mockNetworkUtilities,
  TestBsky,
  TestPds,
  TestPlc,
} = require('@atproto/dev-env');

async function start() {
  const plc = await TestPlc.create({ port: plcPort });
  const appView = await TestBsky.create({
    port: appViewPort,
    plcUrl: plc.url,
    pdsPort,
    repoProvider: `ws://localhost:${pdsPort}`,
    dbPostgresUrl: process.env.DATABASE_URL,
    dbPostgresSchema: `interop_${String(Date.now()).replace(
      /\d/g,
      digit => 'abcdefghij'[digit],
    )}`,
  });
  const pds = await TestPds.create({
    port: pdsPort,
    didPlcUrl: plc.url,
    bskyAppViewUrl: appView.url,
    bskyAppViewDid: appView.serverDid,
    modServiceUrl: `http://localhost:${unusedPort}`,
  });
  mockNetworkUtilities(pds, appView);
  console.log('Reference servers ready');
}

start();
