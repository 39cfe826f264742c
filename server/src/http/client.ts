import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import type { Config } from '../config.ts';

const FORWARDING_HEADER = /^(forwarded|via|x-forwarded-.+|x-real-ip|.+-(client|connecting)-ip)$/;

/** A private server may still have been put behind a proxy or a tunnel without being told. */
export function isFromThisMachine(config: Config, { headers }: FastifyRequest): boolean {
  return config.isPrivate && !Object.keys(headers).some((name) => FORWARDING_HEADER.test(name));
}

/** The address that limits count against. One IPv6 subscriber holds a whole /56. */
export function clientAddress({ ip }: Pick<FastifyRequest, 'ip'>): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address
    .toByteArray()
    .slice(0, address.kind() === 'ipv6' ? 7 : 4)
    .join('.');
}
