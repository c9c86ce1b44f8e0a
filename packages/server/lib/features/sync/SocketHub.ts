import { isDeepStrictEqual } from 'node:util';

import type { WebSocket } from '@fastify/websocket';

import { chooseMembership } from '@unbolt/data/companies/membership';
import type { Membership } from '@unbolt/data/companies/schema';
import { parseOrRefuse, Problem } from '@unbolt/data/Problem';
import {
  ACCESS_CHANGED,
  HEARTBEAT_MS,
  socketHelloSchema,
} from '@unbolt/data/sync/schema';

import type { Notifications } from '../../database/Notifications';
import type { Sql } from '../../database/statements';
import { CompanyData } from '../../records/CompanyData';
import { type Caller, concerns, type Gatekeeper } from '../auth/Gatekeeper';
import { CompanyChannel } from './CompanyChannel';

const HELLO_TIMEOUT_MS = 10_000;
const INVALID_PAYLOAD = 1007;

interface Listener {
  socket: WebSocket;
  caller: Caller;
  member: Membership;
  channel: CompanyChannel;
  hasAnswered: boolean;
}

/** Admits sockets, keeps them alive, and closes them when their rights change. */
export class SocketHub {
  private readonly listeners = new Set<Listener>();
  private readonly channels = new Map<string, CompanyChannel>();
  private readonly heartbeat = setInterval(() => this.beat(), HEARTBEAT_MS);

  constructor(
    private readonly database: Sql,
    private readonly gatekeeper: Gatekeeper,
    notifications: Notifications,
    private readonly onFailure: (error: unknown) => void,
  ) {
    notifications.on('changes', id => this.channels.get(id)?.catchUp());
    notifications.on('access', id => {
      for (const listener of this.listeners) {
        if (concerns(listener.caller, id)) this.review(listener);
      }
    });
    notifications.on('gap', () => {
      for (const listener of this.listeners) this.review(listener);
      for (const channel of this.channels.values()) channel.catchUp();
    });
  }

  accept(socket: WebSocket): void {
    const timeout = setTimeout(() => socket.terminate(), HELLO_TIMEOUT_MS);
    socket.on('close', () => clearTimeout(timeout));
    // Answering every ping would let a client that reads nothing fill memory.
    socket.on('ping', data => {
      if (socket.bufferedAmount === 0) socket.pong(data);
    });
    socket.once('message', (hello: Buffer) => {
      clearTimeout(timeout);
      this.admit(socket, hello).catch(error => this.turnAway(socket, error));
    });
  }

  stop(): void {
    clearInterval(this.heartbeat);
  }

  private async admit(socket: WebSocket, hello: Buffer): Promise<void> {
    const { token, companyId } = parseOrRefuse(
      socketHelloSchema,
      JSON.parse(hello.toString()),
    );
    const caller = await this.gatekeeper.identify(token);
    const member = chooseMembership(caller.memberships, companyId);
    if (socket.readyState !== socket.OPEN) return;

    const channel =
      this.channels.get(member.companyId) ??
      new CompanyChannel(
        new CompanyData(this.database, member.companyId),
        this.onFailure,
      );
    this.channels.set(member.companyId, channel);
    const listener = { socket, caller, member, channel, hasAnswered: true };
    this.listeners.add(listener);
    socket.on('close', () => this.listeners.delete(listener));
    // A change of rights during the hello was announced before this listener could hear it.
    this.review(listener);
    channel.join(socket, member);
  }

  /** It takes the channel's turn, so nothing is broadcast under the old rights meanwhile. */
  private review({ socket, caller, member, channel }: Listener): void {
    channel.inTurn(async () => {
      try {
        const { memberships } = await this.gatekeeper.load(caller.claims);
        if (!memberships.some(now => isDeepStrictEqual(now, member))) {
          socket.close(ACCESS_CHANGED, 'rights_changed');
        }
      } catch (error) {
        this.turnAway(socket, error);
      }
    });
  }

  private turnAway(socket: WebSocket, error: unknown): void {
    if (error instanceof Problem) {
      socket.close(ACCESS_CHANGED, error.document.code);
    } else if (error instanceof SyntaxError) {
      socket.close(INVALID_PAYLOAD, 'malformed_request');
    } else {
      this.onFailure(error);
      socket.terminate();
    }
  }

  private beat(): void {
    for (const listener of this.listeners) {
      if (!listener.hasAnswered) listener.socket.terminate();
      listener.hasAnswered = false;
      listener.socket.once('pong', () => (listener.hasAnswered = true));
      listener.socket.ping();
      // Browsers cannot see pings, so they are sent a message too. It takes
      // its turn because a channel's position is stale until a join has read it.
      const { channel, socket } = listener;
      channel.inTurn(async () => channel.tellPosition(socket));
    }
  }
}
