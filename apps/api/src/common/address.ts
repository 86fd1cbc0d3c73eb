import ipaddr from 'ipaddr.js';
import type { Env } from '../env';

/**
 * The address that a request counts against. X-Forwarded-For is read from the right, and only while the hop that
 * wrote it is a trusted proxy. An IPv6 address counts as its /64, since one subscriber holds them all.
 */
export function addressOf(peer: string, forwardedFor: string | null, trusted: Env['TRUSTED_PROXIES']): string {
  let address = ipaddr.process(peer);
  for (const hop of forwardedFor?.split(',').reverse() ?? []) {
    const isProxy = trusted.some((range) => range[0].kind() === address.kind() && address.match(range));
    if (!isProxy || !ipaddr.isValid(hop.trim())) break;
    address = ipaddr.process(hop.trim());
  }
  return address.toByteArray().slice(0, 8).join('.');
}
