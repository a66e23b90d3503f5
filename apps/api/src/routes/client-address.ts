import ipaddr from 'ipaddr.js';

const IPV6_NETWORK_PART_COUNT = 4;

/** The key for a limit per address. An IPv6 subscriber controls a whole /64, which counts as one. */
export function getAddressKey(address: string): string {
  if (!ipaddr.isValid(address)) return 'unknown';
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6
    ? parsed.parts.slice(0, IPV6_NETWORK_PART_COUNT).join(':')
    : parsed.toString();
}
