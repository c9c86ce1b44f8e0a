import Fastify from 'fastify';
import { beforeAll, expect, test } from 'vitest';

import { api, isUpload, routeNames } from '@unbolt/data/api';
import { newId } from '@unbolt/data/records/record';
import { endpoints } from '@unbolt/server/handlers';

import { send } from '../../support/apiClient';
import { newGroup, say } from '../../support/chats';
import { privateFacts } from '../../support/kits';
import { newShop } from '../publicPages/shop';
import { fieldsOf, inputsFor, memberRoutes, SAMPLE_FILE } from './samples';

const shopRoutes = routeNames.filter(
  name => !memberRoutes.includes(name) && api[name].input.shape.slug,
);

/** Files, feeds, pages and providers' hooks, which the contract does not list. */
async function routesOutsideContract() {
  const found = [];
  const app = Fastify({ exposeHeadRoutes: false });
  app.decorateReply('sendFile', () => {});
  app.addHook('onRoute', ({ method, url }) => void found.push([method, url]));
  for (const serve of endpoints) serve(app, { notifications: { on() {} } });
  await app.ready();
  await app.close();
  return found;
}
const otherRoutes = await routesOutsideContract();

const badSegments = [
  '',
  '%00',
  '%E0%A4',
  '..%2F..',
  "%25_'",
  '9'.repeat(90),
  'x'.repeat(2000),
  newId(),
];

export function outsiderTests(server, edgesOf) {
  let shop, cookie, real, grants;

  beforeAll(async () => {
    shop = await newShop(server);
    const { owner, slug } = shop;
    await owner.call('saveSite', { hasChat: true });
    [cookie] = (await shop.visit('listBuyerMessages')).headers
      .get('set-cookie')
      .split(';');

    // One id serves for a photo and a chat's file.
    const [{ id }] = shop.parts[0].photos;
    await owner.call('uploadAttachment', {
      id,
      name: 'door.jpg',
      file: SAMPLE_FILE,
    });
    const { chatId, id: messageId } = await say(
      owner,
      await newGroup(owner, 'Us'),
      '',
      { attachmentIds: [id] },
    );
    real = {
      id,
      slug,
      chatId,
      messageId,
      companyId: shop.id,
      size: 'display',
      variant: 'content',
      file: `${id}-0.jpg`,
    };
    grants = [
      await owner.call('getPhotoGrant'),
      await owner.call('getChatGrant', { chatId }),
    ].map(({ grant }) => encodeURIComponent(grant));
  });

  function expectHarmless(status, text, sent) {
    expect(status, sent).toBeLessThan(429);
    expect(text, sent).not.toMatch(
      new RegExp(Object.values(privateFacts).join('|')),
    );
  }

  test.for(shopRoutes)(
    '%s of an open shop copes with the edge of each field',
    async name => {
      const statuses = [];
      const edges = fieldsOf(name).flatMap(({ path, schema }) =>
        edgesOf(schema).map(value => ({ [path]: value })),
      );
      for (const edge of [{}, ...edges]) {
        // Past each limit of rate.
        server.clock.advance(24 * 60 * 60_000);
        const values = {
          slug: shop.slug,
          id: shop.offer.id,
          version: 1,
          key: newId(),
          ...edge,
        };
        const [input] = inputsFor(name, { values });
        const file = isUpload(name) ? SAMPLE_FILE : undefined;
        const { status, body } = await send(
          server.url,
          name,
          { ...input, file },
          { cookie },
        );
        expectHarmless(status, JSON.stringify(body), JSON.stringify(input));
        statuses.push(status);
      }
      expect(statuses[0]).toBe(200);
    },
  );

  test.for(otherRoutes)(
    '%s %s copes with a bad address, and gives no file without a grant',
    async ([method, pattern]) => {
      async function ask(changed, grant) {
        const values = { ...real, ...changed };
        const url = `${pattern.replace(/:(\w+)/g, (_, name) => values[name] ?? newId())}?grant=${grant}`;
        const answer = await server.app.inject({
          method,
          url,
          headers: { range: `bytes=${'9'.repeat(30)}-,0-1` },
        });
        expectHarmless(answer.statusCode, answer.body, url);
        return answer.statusCode;
      }

      for (const grant of [...badSegments, 'a&grant=b']) {
        expect(await ask({}, grant)).toBeGreaterThanOrEqual(400);
      }
      for (const [, name] of pattern.matchAll(/:(\w+)/g)) {
        for (const value of badSegments) {
          for (const grant of grants) await ask({ [name]: value }, grant);
        }
      }
    },
  );
}
