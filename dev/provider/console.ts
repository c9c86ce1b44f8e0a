import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { json } from 'node:stream/consumers';

import type { Connect, Plugin } from 'vite';

import type { CallReport } from '@unbolt/data/calls/schema';
import {
  GATEWAY_PATH,
  type GatewayKind,
  gatewayKinds,
} from '@unbolt/data/channels/schema';
import type { DeliveryStatus } from '@unbolt/data/deliveries/schema';
import type { PostedEvent } from '@unbolt/integration-gateway/events';
import { newSecret } from '@unbolt/integration-gateway/signing';
import type { Database } from '@unbolt/server/database/connect';
import { findLine, saveLine } from '@unbolt/server/features/channels/Line';

import { demoChannels } from '../demo/channels';
import { buyersPhoto } from '../demo/photos';
import { makeRecording } from '../demo/recording';
import { StandInProvider } from './StandInProvider';

type Form = { kind: GatewayKind } & Record<string, string | undefined>;

const CALL_SECONDS = 20;

async function eventOf({ kind, ...form }: Form): Promise<PostedEvent> {
  const id = randomUUID();
  const { name = '', phone = '', article, title } = form;
  if (kind === 'carrier') {
    const status = form.status as DeliveryStatus;
    const dealNumber = Number(form.deal) || undefined;
    return {
      type: 'delivery.updated',
      data: { status, dealNumber, tracking: form.tracking },
    };
  }
  if (kind === 'telephony') {
    const { direction, outcome } = form as Pick<
      CallReport,
      'direction' | 'outcome'
    >;
    const talk = outcome === 'answered' && {
      employee: form.employee,
      durationS: CALL_SECONDS,
      recording: {
        name: 'call.wav',
        content: makeRecording(CALL_SECONDS).toString('base64'),
      },
    };
    return {
      type: 'call.ended',
      data: { id, direction, outcome, phone, article, ...talk },
    };
  }
  return {
    type: 'message.received',
    data: {
      id,
      conversation: { id: `${name}: ${title}`, title, article },
      sender: { name, phone },
      text: form.text,
      files: form.photo ? [await buyersPhoto('Tail light')] : [],
    },
  };
}

/** Puts a stand-in provider behind the demo's channels, with its controls at /provider. */
export async function providerConsole(
  database: Database,
  secretKey: string,
  apiUrl: string,
): Promise<Plugin> {
  const provider = await StandInProvider.start();

  async function link(kind: GatewayKind) {
    const { id } = demoChannels[kind];
    const line = await findLine(database.sql, secretKey, id);
    if (!line) return;
    const settings = {
      secret: line.secret ?? newSecret(),
      providerUrl: provider.urlFor(id),
    };
    provider.link(
      id,
      apiUrl + GATEWAY_PATH.replace(':id', id),
      settings.secret,
    );
    await database.transaction(async transaction =>
      saveLine(transaction, secretKey, line.channel, settings),
    );
  }
  await Promise.all(gatewayKinds.map(link));

  let mood = 'working';
  async function answer(request: Connect.IncomingMessage) {
    if (request.url === '/state')
      return JSON.stringify({ mood, replies: provider.replies.slice(-20) });
    if (request.method !== 'POST')
      return readFile(new URL('console.html', import.meta.url));

    const form = (await json(request)) as Form;
    if (form.mood) {
      mood = form.mood;
      provider.isDown = mood === 'down';
      provider.refusal = () =>
        mood === 'refusing'
          ? { status: 422, reason: 'The buyer has closed this chat.' }
          : undefined;
      return '';
    }
    // The secret may have been replaced in Settings.
    await link(form.kind);
    const { status, text } = await provider.post(
      demoChannels[form.kind].id,
      await eventOf(form),
    );
    return `${status} ${text || 'Taken'}`;
  }

  return {
    name: 'stand-in provider',
    configureServer: ({ middlewares }) =>
      void middlewares.use('/provider', (request, response, next) => {
        answer(request).then(body => response.end(body), next);
      }),
  };
}
