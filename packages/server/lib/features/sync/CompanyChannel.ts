import type { WebSocket } from '@fastify/websocket';

import type { Membership } from '@unbolt/data/companies/schema';
import { kindNames } from '@unbolt/data/records/kinds';
import { serializeFor } from '@unbolt/data/rights';
import type { Change, SocketMessage } from '@unbolt/data/sync/schema';
import { isPrivate, maySee } from '@unbolt/data/sync/visibility';

import type { CompanyData } from '../../records/CompanyData';
import { feedHead, type FeedPage, readFeed } from './feed';

const BATCH = 500;

/** A client further behind than this is dropped, and catches up by cursor. */
const MAX_UNSENT_BYTES = 4 * 1024 * 1024;

/** One company's sockets on this server. Its feed is read once for them all. */
export class CompanyChannel {
  private readonly members = new Map<WebSocket, Membership>();
  private position = 0;
  private queue = Promise.resolve();
  private isCatchUpQueued = false;

  constructor(
    private readonly data: CompanyData,
    private readonly onFailure: (error: unknown) => void,
  ) {}

  join(socket: WebSocket, member: Membership): void {
    this.inTurn(async () => {
      if (socket.readyState !== socket.OPEN) return;
      this.members.set(socket, member);
      socket.on('close', () => this.members.delete(socket));
      if (this.members.size === 1) this.position = await feedHead(this.data);
      this.tellPosition(socket);
    });
  }

  tellPosition(socket: WebSocket): void {
    if (!this.members.has(socket)) return;
    const cursor = String(this.position);
    const message: SocketMessage = { type: 'position', cursor };
    socket.send(JSON.stringify(message));
  }

  catchUp(): void {
    if (this.isCatchUpQueued || this.members.size === 0) return;
    this.isCatchUpQueued = true;
    this.inTurn(async () => {
      this.isCatchUpQueued = false;
      const page = await readFeed(this.data, this.position, kindNames, BATCH);
      if (page.position === this.position) return;
      this.broadcast(page);
      this.position = page.position;
      if (page.hasMore) this.catchUp();
    });
  }

  /** Runs tasks one at a time. When one fails, the clients reconnect and catch up. */
  inTurn(task: () => Promise<void>): void {
    this.queue = this.queue.then(task).catch((error: unknown) => {
      this.onFailure(error);
      for (const socket of this.members.keys()) socket.terminate();
      this.members.clear();
    });
  }

  /** Members who may see the same changes share one frame. */
  private broadcast({ changes, position, findChat }: FeedPage): void {
    const cursors = { after: String(this.position), cursor: String(position) };
    const privateChanges = changes.filter(isPrivate);
    const frames = new Map<string, Buffer>();
    for (const [socket, member] of this.members) {
      const isSeen = (change: Change) => maySee(member, change, findChat);
      const view = [
        member.role,
        member.enabledSections,
        privateChanges.map(isSeen),
      ].join(' ');
      let frame = frames.get(view);
      if (!frame) {
        const data = changes.filter(isSeen);
        const message: SocketMessage = { type: 'changes', ...cursors, data };
        frame = Buffer.from(serializeFor(member, message));
        frames.set(view, frame);
      }
      if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
      else socket.send(frame, { binary: false });
    }
  }
}
