import { lookup } from 'node:dns/promises';

import ipaddr from 'ipaddr.js';
import type { Agent, RequestInit, Response } from 'undici';

import { refuse } from '@unbolt/data/Problem';

type Address = ipaddr.IPv4 | ipaddr.IPv6;

export type Lookup = (host: string) => Promise<{ address: string }[]>;

const systemLookup: Lookup = host =>
  lookup(host, { all: true, order: 'ipv4first' });

const rangeOf = (network: string): [Address, number] =>
  ipaddr.parseCIDR(
    network.includes('/')
      ? network
      : `${network}/${ipaddr.IPv4.isValid(network) ? 32 : 128}`,
  );

/** The one way to an address that a user entered. It keeps out of private networks. */
export class Outbound {
  private readonly allowed: [Address, number][];
  private agent?: Agent;

  /** The operator may open some private addresses or ranges. */
  constructor(
    privateNetworks: readonly string[] = [],
    private readonly lookUp = systemLookup,
  ) {
    this.allowed = privateNetworks.map(rangeOf);
  }

  /** Connect to this IP address and not to the name, which could resolve differently next time. */
  async resolve(host: string): Promise<string> {
    const found = await this.lookUp(host.replace(/^\[|]$/g, ''));
    const open = found.find(({ address }) =>
      this.isOpen(ipaddr.process(address)),
    );
    return open?.address ?? refuse('private_address', { host });
  }

  /** Each redirect is checked too. A refusal is the `cause` of the error. */
  async fetch(url: string, init?: RequestInit): Promise<Response> {
    // Loaded on first use, so that an idle server stays small.
    const undici = await import('undici');
    if (!this.agent) {
      const open = undici.buildConnector({});
      this.agent = new undici.Agent({
        connect: (target, done) =>
          void this.resolve(target.hostname).then(
            hostname => open({ ...target, hostname }, done),
            (error: Error) => done(error, null),
          ),
      });
    }
    return undici.fetch(url, { ...init, dispatcher: this.agent });
  }

  async close(): Promise<void> {
    await this.agent?.destroy();
  }

  private isOpen(address: Address): boolean {
    return (
      address.range() === 'unicast' ||
      ipaddr.subnetMatch(address, { open: this.allowed }) === 'open'
    );
  }
}
