import { type LinkPurpose, linkPurposes } from '@unbolt/data/auth/links';

import { serverOrigin } from './serverAddress';

/** What a link or a QR code brings: a server, and perhaps a one-time way into it. */
export interface Arrival {
  serverUrl: string;
  link?: { purpose: LinkPurpose; secret: string };
}

const CONNECT = 'unbolt://connect?server=';
const ONE_TIME_LINK = /^(https?:\/\/[^/]+)\/(\w+)\/?(?:\?[^#]*)?#([\w.-]+)/;

export const connectLink = (serverUrl: string) =>
  CONNECT + encodeURIComponent(serverUrl);

export function readArrival(text: string): Arrival | undefined {
  if (text.startsWith(CONNECT)) {
    const address = text
      .slice(CONNECT.length)
      .replace(/%[2-7][\da-f]/gi, decodeURIComponent);
    const serverUrl = serverOrigin(address);
    return serverUrl ? { serverUrl } : undefined;
  }
  const [, address = '', path, secret] = ONE_TIME_LINK.exec(text) ?? [];
  const serverUrl = serverOrigin(address);
  const purpose = linkPurposes.find(each => each === path);
  return serverUrl && purpose && secret
    ? { serverUrl, link: { purpose, secret } }
    : undefined;
}
