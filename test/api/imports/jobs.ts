import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';

import { fetchPhoto } from '@unbolt/server/features/imports/fetchPhoto';
import { importFileKey } from '@unbolt/server/features/imports/progress';
import { Outbound } from '@unbolt/server/Outbound';

import { preview, settled, start } from '../../support/imports';
import { causes, csv, importingYard } from './yard';

const PATIENTLY = { timeout: 30_000 };

export function jobTests(server, site) {
  test.for(['killed', 'cancelled'])(
    'an import %s midway goes on, and each row lands once',
    async how => {
      const { owner, ...yard } = await importingYard(server);
      const lines = Array.from(
        { length: 6 },
        (_, n) => `${n};Bolt;S-${n};${n < 5 ? 125 : 1};Clean`,
      );
      const last = await yard.addItem({ article: '5' });
      const { id, tally } = await preview(
        owner,
        csv('Article;Name;Shelf;Qty;Comment', ...lines),
      );
      const other = await preview(owner, csv('Name', 'Door'));

      // The last batch waits for this card, so the import stands midway.
      await server.database.transaction(async ({ sql: holder }) => {
        await sql`select from items where id = ${last.id} for update`.execute(
          holder,
        );
        await owner.call('startImport', { id });
        const waiting = await vi.waitFor(async () => {
          expect((await owner.call('getImport', { id })).tally.created).toBe(
            500,
          );
          const { rows } = await sql`
          select pid from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`.execute(
            holder,
          );
          return rows[0].pid;
        }, PATIENTLY);
        expect(
          (await owner.refusal('startImport', { id: other.id })).code,
        ).toBe('import_busy');
        if (how === 'killed')
          await sql`select pg_terminate_backend(${waiting})`.execute(holder);
        else await owner.call('cancelImport', { id });
      });

      const done = await (how === 'killed' ? settled : start)(owner, { id });
      expect([done.status, done.tally]).toEqual(['done', tally]);
      expect((await owner.call('countItems')).count).toBe(626);
      expect(await owner.all('listComments', { itemId: last.id })).toHaveLength(
        1,
      );
    },
  );

  test('failed photos are listed, and only they are tried again', async () => {
    const { owner, ...yard } = await importingYard(server);
    site.answers['/gone'] = response => response.writeHead(404).end();
    site.answers['/page'] = response => response.end('<html>');
    const links = ['/a,b', '/gone', '/page'].map(path => site.url + path);
    const done = await yard.bring(
      csv(
        'Article;Name;Qty;Photos',
        `1;Door;2;${links.join(',')}`,
        '2;Hood;1;hood.jpg',
      ),
    );
    expect(done).toMatchObject({
      photosFetched: 1,
      photosFailed: 2,
      hasFile: false,
    });
    expect(await server.media.sizeOf(importFileKey(done))).toBeUndefined();
    expect(causes(done)).toEqual([
      [3, 'Photos', 'not_link'],
      [2, 'Photos', 'link_refused'],
      [2, 'Photos', 'link_not_photo'],
    ]);

    delete site.answers['/gone'];
    site.asked.length = 0;
    expect(await start(owner, done)).toMatchObject({
      photosFetched: 2,
      photosFailed: 1,
    });
    expect(site.asked).toEqual(['/gone', '/page']);
    const [first, copy] = await yard.stock();
    expect(first.photos).toHaveLength(2);
    expect(copy.photos).toEqual(first.photos);
  });

  test('by default a private address is never asked', async () => {
    const outbound = new Outbound();
    onTestFinished(() => outbound.close());
    const result = await fetchPhoto(
      { outbound },
      {},
      `${site.url}/private`,
      new AbortController().signal,
    );
    expect(result.cause).toBe('link_private');
    expect(site.asked).not.toContain('/private');
  });
}
