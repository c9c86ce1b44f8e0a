import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { setTimeout } from 'node:timers/promises';

import { isAtWork } from '@unbolt/data/imports/state';

import { redAndBlue } from './photos';

/** A sample's bytes, with its photo links pointed at the test's own site. */
export const sampleFile = (name, site) =>
  Buffer.from(
    readFileSync(`test/api/imports/samples/${name}`, 'latin1').replaceAll(
      'https://photos.example',
      site.url,
    ),
    'latin1',
  );

/** A site on loopback that gives a photo for any path but those in `answers`. */
export async function startPhotoSite() {
  const photo = await redAndBlue().jpeg().toBuffer();
  const site = { asked: [], answers: {}, photo };
  const server = createServer(({ url }, response) => {
    site.asked.push(url);
    if (site.answers[url]) site.answers[url](response);
    else response.end(photo);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return Object.assign(site, {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  });
}

export async function settled(client, { id }) {
  for (;;) {
    const record = await client.call('getImport', { id });
    if (!isAtWork(record)) {
      return { ...record, ...(await client.call('listImportNotes', { id })) };
    }
    await setTimeout(10);
  }
}

/** Gives the checked import, with its notes. */
export const preview = async (client, file, input) =>
  settled(
    client,
    await client.create('uploadImport', {
      file,
      fileName: 'stock.csv',
      ...input,
    }),
  );

export const start = async (client, { id }) =>
  settled(client, await client.call('startImport', { id }));

export const importFile = async (client, file) =>
  start(client, await preview(client, file));
