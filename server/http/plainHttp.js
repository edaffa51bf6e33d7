import { BlockList, isIPv6 } from 'node:net';
import { ApiError } from './errors.js';

const LOOPBACK = ['127.0.0.0/8', '::1'];

const familyOf = address => (isIPv6(address) ? 'ipv6' : 'ipv4');

const listOf = ranges => {
  const list = new BlockList();
  for (const [address, bits] of ranges.map(one => one.trim().split('/'))) {
    const prefix = Number(bits ?? (isIPv6(address) ? 128 : 32));
    list.addSubnet(address, prefix, familyOf(address));
  }
  return list;
};

// Behind a proxy the port speaks plain HTTP, so only the proxy and this machine
// may use it.
export const refusePlainHttpFromOthers = (app, proxies) => {
  const allowed = listOf([...LOOPBACK, ...proxies.split(',')]);
  app.addHook('onRequest', async ({ socket, routeOptions }) => {
    const { remoteAddress = '' } = socket;
    if (
      routeOptions.url !== '/health' &&
      !allowed.check(remoteAddress, familyOf(remoteAddress))
    ) {
      throw new ApiError(
        'https_required',
        'This connection is not encrypted. Use the server’s https address',
      );
    }
  });
};
