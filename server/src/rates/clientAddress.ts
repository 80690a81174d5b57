/** Whom a request counts against when no account is known. */

import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** One IPv6 subscriber holds a whole /64, so its first 8 bytes stand for it. */
export const clientAddress = ({ ip = '' }: Pick<Request, 'ip'>): string => {
  // Some proxies append the client's port, which changes with every connection.
  const address = ip.replace(/^(?:\[(.+)\]|([\d.]+)):\d+$/, '$1$2');
  return ipaddr.isValid(address)
    ? ipaddr.process(address).toByteArray().slice(0, 8).join('.')
    : 'unknown';
};
