import ipaddr from 'ipaddr.js';

// Some load balancers forward the client's port too, which is new for each connection.
const WITH_PORT = /^(?:\[(.+)\]|([\d.]+))(?::\d+)?$/;

/** What a limit by address counts as one client. One IPv6 subscriber holds a whole /64. */
export function clientNetwork(forwarded = '') {
  const address = forwarded.replace(WITH_PORT, '$1$2');
  if (!ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed.kind() === 'ipv6' ? parsed.parts.slice(0, 4).join(':') : parsed.toString();
}
