import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import type { Input, Reply as ApiReply, RouteName } from '@unbolt/data/api';
import type { GatewayKind } from '@unbolt/data/channels/schema';
import type {
  OutboundEvent,
  PostedEvent,
  Reply,
} from '@unbolt/integration-gateway/events';
import { readSigned, signedRequest } from '@unbolt/integration-gateway/signing';

interface Manager {
  call<Name extends RouteName>(
    name: Name,
    input: Input<Name>,
  ): Promise<ApiReply<Name>>;
}

type Answer = { status: number; reason?: string };

/** A classifieds site, marketplace, phone system and carrier in one, on a loopback port. */
export class StandInProvider {
  /** Those that it took, oldest first. */
  readonly replies: (Reply & { channelId: string })[] = [];
  /** It then hangs up on every request. */
  isDown = false;
  /** Gives the answer with which a reply is turned away, if it is. */
  refusal: (reply: Reply) => Answer | undefined = () => undefined;

  private readonly links = new Map<string, { url: string; secret: string }>();
  private readonly server = createServer(
    (request, response) => void this.answer(request, response),
  );

  static async start(): Promise<StandInProvider> {
    const provider = new StandInProvider();
    await once(provider.server.listen(0, '127.0.0.1'), 'listening');
    return provider;
  }

  urlFor(channelId: string): string {
    const { port } = this.server.address() as AddressInfo;
    return `http://127.0.0.1:${port}/${channelId}`;
  }

  /** What a manager copies from Settings into a provider's own. */
  link(channelId: string, eventUrl: string, secret: string): void {
    this.links.set(channelId, { url: eventUrl, secret });
  }

  /** Sets up a channel through the API, on a server that may reach 127.0.0.1. */
  async connect(manager: Manager, kind: GatewayKind, name: string) {
    const id = randomUUID();
    const providerUrl = this.urlFor(id);
    await manager.call('saveGateway', { id, kind, name, providerUrl });
    const which = { channelId: id };
    const { eventUrl } = await manager.call('getChannelSettings', which);
    const { secret } = await manager.call('getChannelSecret', which);
    this.link(id, eventUrl, secret ?? '');
    const post = (event: PostedEvent, eventId?: string) =>
      this.post(id, event, eventId);
    return { id, eventUrl, secret, post };
  }

  async post(channelId: string, event: PostedEvent, id: string = randomUUID()) {
    const link = this.links.get(channelId);
    if (!link) throw new Error(`The provider has no channel ${channelId}.`);
    const answer = await fetch(link.url, signedRequest(link.secret, id, event));
    return { status: answer.status, text: await answer.text() };
  }

  async stop(): Promise<void> {
    this.server.close().closeAllConnections();
    await once(this.server, 'close');
  }

  private async answer(request: IncomingMessage, response: ServerResponse) {
    if (this.isDown) return void request.socket.destroy();
    const { status, reason } = await this.take(request).catch((): Answer => ({
      status: 401,
    }));
    response.writeHead(status).end(JSON.stringify({ reason }));
  }

  private async take(request: IncomingMessage): Promise<Answer> {
    const channelId = request.url?.slice(1) ?? '';
    const link = this.links.get(channelId);
    if (!link) return { status: 404 };
    const body = await buffer(request);
    const event = readSigned(
      link.secret,
      body,
      request.headers,
    ) as OutboundEvent;
    if (event.type === 'ping') return { status: 200 };
    const refusal = this.refusal(event.data);
    if (refusal) return refusal;
    if (!this.replies.some(({ id }) => id === event.data.id)) {
      this.replies.push({ ...event.data, channelId });
    }
    return { status: 200 };
  }
}
