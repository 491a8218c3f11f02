import { isIPv6 } from 'node:net';

import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

function getIpv6Prefix(address: string): string {
  const [head = [], tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const omittedGroups = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return [...head, ...omittedGroups, ...tail].slice(0, IPV6_PREFIX_GROUP_COUNT).join(':');
}

/** Returns the client's IPv4 address, or its IPv6 /64 prefix, all of which one client controls. */
export function getClientNetwork(context: Context, isProxyTrusted: boolean): string {
  // Only the last value comes from the proxy. The client chooses any earlier ones.
  const forwardedAddress = isProxyTrusted
    ? context.req.header('X-Forwarded-For')?.split(',').at(-1)?.trim()
    : undefined;
  const address = forwardedAddress ?? getConnInfo(context).remote.address ?? '';
  const isIpv4Mapped = address.includes('.');
  return isIPv6(address) && !isIpv4Mapped ? getIpv6Prefix(address) : address;
}
