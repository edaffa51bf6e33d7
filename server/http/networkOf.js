import ipaddr from 'ipaddr.js';

// What a client's tries are counted under. One IPv6 subscriber can use any
// address of a /64, so all of those count as one.
export const networkOf = address => {
  if (!ipaddr.isValid(address)) {
    return address;
  }
  const parsed = ipaddr.process(address);
  return parsed.kind() === 'ipv6'
    ? `${ipaddr.IPv6.networkAddressFromCIDR(`${parsed}/64`)}/64`
    : parsed.toString();
};
