import {
  HEARTBEAT_MS,
  SOCKET_PATH,
  type SocketHello,
  type SocketMessage,
} from '@unbolt/data/sync/schema';

import type { Socket } from '@app/device/Connection';

import type { ApiClient } from '../ApiClient';
import { backoffMs } from '../Chore';
import { failureOf, isUnknownCursor } from '../Failure';
import type { Visit } from '../Visit';

const SILENCE_MS = HEARTBEAT_MS * 1.5;

interface Listeners {
  /** The socket is new, so there may be changes to fetch and edits to send. */
  onJoined(): void;
  onMessage(message: SocketMessage): void;
  /** The signal has gone, or the member's session or rights have changed. */
  onLost(): void;
}

/** The signed-in member's one socket. After a drop it fetches what it missed by cursor. */
export class LiveFeed {
  private socket?: Socket;
  private timer?: ReturnType<typeof setTimeout>;
  private cursor?: number;
  private failures = 0;
  private inbox = Promise.resolve();

  constructor(
    private readonly visit: Visit,
    private readonly client: ApiClient,
    private readonly listeners: Listeners,
  ) {}

  /** Follows changes until the returned function is called. */
  start(): () => void {
    this.connect();
    const stopWatching = this.visit.device.connection.onChange(() =>
      this.reconnect(),
    );
    return () => {
      stopWatching();
      this.disconnect();
    };
  }

  /** Cuts short the wait after a drop. */
  reconnect(): void {
    if (!this.socket) this.connect();
  }

  private connect(): void {
    const { client } = this;
    const { device, store } = this.visit;
    const { serverUrl, companyId } = store.getState().session;
    const socket = device.connection.openSocket(
      serverUrl.replace(/^http/, 'ws') + SOCKET_PATH,
    );
    this.socket = socket;
    const drop = () => this.retryAfterLosing(socket);
    const inOrder = (task: () => Promise<void>) => {
      this.inbox = this.inbox
        .then(() => (this.socket === socket ? task() : undefined))
        .catch(drop);
    };

    this.schedule(drop, SILENCE_MS);
    socket.onopen = () =>
      inOrder(async () => {
        // It renews an expired token, and learns of rights that changed meanwhile.
        await client.reloadAccount();
        const token = await client.token();
        const hello: SocketHello = { token, companyId: companyId ?? undefined };
        if (this.socket === socket) socket.send(JSON.stringify(hello));
      });
    socket.onmessage = ({ data }) => {
      this.schedule(drop, SILENCE_MS);
      inOrder(() => this.receive(socket, JSON.parse(String(data))));
    };
    socket.onclose = drop;
  }

  private async receive(socket: Socket, message: SocketMessage): Promise<void> {
    const { request, changes } = this.visit;
    const from = Number(
      message.type === 'changes' ? message.after : message.cursor,
    );
    this.listeners.onMessage(message);
    if (this.cursor === undefined || this.failures > 0) {
      this.listeners.onJoined();
      // Screens may have read, or failed to, before the socket was listening.
      changes.publish();
      // A server that was restored from a backup counts from further back.
      this.cursor = Math.min(this.cursor ?? from, from);
    }
    this.failures = 0;

    while (this.cursor < from) {
      const cursor: string = String(this.cursor);
      const missed = await request('listChanges', { cursor }).catch(
        (error: unknown) => {
          if (!isUnknownCursor(failureOf(error))) throw error;
        },
      );
      if (this.socket !== socket) return;
      if (missed) changes.publish(missed.data);
      else changes.startOver();
      this.cursor = missed ? Number(missed.nextCursor) : from;
    }
    if (message.type === 'changes' && this.cursor < Number(message.cursor)) {
      changes.publish(message.data);
      this.cursor = Number(message.cursor);
    }
  }

  private retryAfterLosing(socket: Socket): void {
    if (this.socket !== socket) return;
    this.disconnect();
    this.schedule(() => this.connect(), backoffMs(this.failures++));
    this.listeners.onLost();
  }

  private disconnect(): void {
    const { socket } = this;
    this.socket = undefined;
    clearTimeout(this.timer);
    if (!socket) return;
    socket.onmessage = socket.onclose = null;
    socket.close();
  }

  private schedule(action: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(action, delayMs);
  }
}
