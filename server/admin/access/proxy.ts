import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';

const forwarded = (c: Context, name: string): string[] => c.req.header(`x-forwarded-${name}`)?.split(/\s*,\s*/) ?? [];

export function isHttps(c: Context): boolean {
  return forwarded(c, 'proto')[0] === 'https';
}

/** The origin in the browser's address bar. A page on another site cannot set these headers, so they are safe to read. */
export function publicOrigin(c: Context): string {
  return `${isHttps(c) ? 'https' : 'http'}://${forwarded(c, 'host')[0] ?? new URL(c.req.url).host}`;
}

/** Anyone can send X-Forwarded-For, so only the entry that a proxy on this computer added is believed. */
export function clientAddress(c: Context): string {
  const peer = getConnInfo(c).remote.address ?? '';
  const viaLocalProxy = /^(::1$|(::ffff:)?127\.)/.test(peer);
  return (viaLocalProxy && forwarded(c, 'for').at(-1)) || peer;
}
