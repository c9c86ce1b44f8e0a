import {
  ACCESS_CHANGED,
  HEARTBEAT_MS,
  SOCKET_PATH,
  type SocketHello,
  type SocketMessage,
} from '@unbolt/data/sync/schema';

import type { Socket } from '@app/device/Connection';

import type { Runtime } from '../Runtime';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 30_000;
const SILENCE_MS = HEARTBEAT_MS * 1.5;

/** The signed-in member's one socket. After a drop it fetches what it missed by cursor. */
export class LiveFeed {
  private socket?: Socket;
  private timer?: ReturnType<typeof setTimeout>;
  private cursor?: number;
  private failures = 0;
  private inbox = Promise.resolve();

  constructor(private readonly runtime: Runtime) {}

  /** Follows changes until the returned function is called. */
  start(): () => void {
    this.connect();
    const stopWatching = this.runtime.device.connection.onChange(() => {
      if (!this.socket) this.connect();
    });
    return () => {
      stopWatching();
      this.disconnect();
    };
  }

  private connect(): void {
    const { device, store, client } = this.runtime;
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
    socket.onclose = ({ code }) => {
      if (code === ACCESS_CHANGED) client.reloadAccount().catch(() => {});
      drop();
    };
  }

  private async receive(socket: Socket, message: SocketMessage): Promise<void> {
    const { client, changes } = this.runtime;
    const from = Number(
      message.type === 'changes' ? message.after : message.cursor,
    );
    // Screens may have read, or failed to, before the socket was listening.
    if (this.cursor === undefined || this.failures > 0) changes.publish();
    this.failures = 0;
    this.cursor ??= from;

    while (this.cursor < from) {
      const cursor: string = String(this.cursor);
      const missed = await client.request('listChanges', { cursor });
      if (this.socket !== socket) return;
      changes.publish(missed.data);
      this.cursor = Number(missed.nextCursor);
    }
    if (message.type === 'changes' && this.cursor < Number(message.cursor)) {
      changes.publish(message.data);
      this.cursor = Number(message.cursor);
    }
  }

  private retryAfterLosing(socket: Socket): void {
    if (this.socket !== socket) return;
    this.disconnect();
    const wait = Math.min(
      FIRST_RETRY_MS * 2 ** this.failures++,
      LONGEST_RETRY_MS,
    );
    // Jitter keeps a yard's phones from all returning in the same instant.
    this.schedule(() => this.connect(), wait * (0.5 + Math.random() / 2));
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
