import ipaddr from 'ipaddr.js';

// A host has only characters that every URL parser reads alike.
const ADDRESS =
  /^(?:(https?):\/\/)?([\w.\u00c0-\u052f-]+|\[[\da-f:.]+\])(:\d+)?(?:[/?#]\S*)?$/i;
const LOCAL_NAME = /^[^.]+$|\.(localhost|local|lan|internal|home\.arpa)$/;
const LOCAL_RANGES = ['loopback', 'private', 'linkLocal', 'uniqueLocal'];

/** The server's origin from what was typed or pasted. Without a scheme it is https. */
export function serverOrigin(typed: string): string | undefined {
  const [, scheme = 'https', host, port = ''] =
    ADDRESS.exec(typed.trim()) ?? [];
  return host && `${scheme}://${host}${port}`.toLowerCase();
}

function rangeOf(origin: string): string {
  const host = ADDRESS.exec(origin)?.[2]?.replace(/[[\]]/g, '') ?? '';
  if (ipaddr.isValid(host)) return ipaddr.process(host).range();
  if (host === 'localhost') return 'loopback';
  return LOCAL_NAME.test(host) ? 'private' : 'unicast';
}

export const isEncrypted = (origin: string) => origin.startsWith('https:');

/** Plain http never leaves the yard's own network. */
export const mayCarryPasswords = (origin: string) =>
  isEncrypted(origin) || LOCAL_RANGES.includes(rangeOf(origin));

/** No other device can reach it. */
export const isLoopback = (origin: string) =>
  ['loopback', 'unspecified'].includes(rangeOf(origin));
