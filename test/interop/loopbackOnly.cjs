// Preloaded into the reference servers and their tests, whose defaults name public hosts.
const dns = require('node:dns');
const { syncBuiltinESMExports } = require('node:module');
const net = require('node:net');

const LOOPBACK = '127.0.0.1';
const notFound = host =>
  Object.assign(new Error(`${host} is not on this machine`), {
    code: 'ENOTFOUND',
  });

const { listen } = net.Server.prototype;
net.Server.prototype.listen = function (port, ...rest) {
  return typeof port === 'number' && typeof rest[0] !== 'string'
    ? listen.call(this, port, LOOPBACK, ...rest)
    : listen.call(this, port, ...rest);
};

const { connect } = net.Socket.prototype;
net.Socket.prototype.connect = function (...args) {
  const [first, second] = args.flat();
  const host =
    (typeof first === 'object'
      ? first.host
      : typeof second === 'string' && second) || LOOPBACK;
  if (host === LOOPBACK || host === 'localhost') {
    return connect.apply(this, args);
  }
  process.nextTick(() => this.destroy(notFound(host)));
  return this;
};

dns.promises.resolveTxt = dns.promises.Resolver.prototype.resolveTxt = host =>
  Promise.reject(notFound(host));
syncBuiltinESMExports();
