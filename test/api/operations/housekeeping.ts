import { readdir, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';

import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { DAY_MS } from '@unbolt/data/days';
import { newId } from '@unbolt/data/records/record';
import { withLock } from '@unbolt/server/database/locks';
import { attachmentKey } from '@unbolt/server/features/attachments/storeAttachment';
import { startReset } from '@unbolt/server/features/auth/resets';
import { photoKey } from '@unbolt/server/features/photos/storePhoto';
import { housekeeping } from '@unbolt/server/housekeeping/job';
import { WritePath } from '@unbolt/server/write/WritePath';

import { addColleague, newGroup, say } from '../../support/chats';
import { eventually } from '../../support/liveSocket';
import { newYard } from '../../support/newYard';
import { addPhoto } from '../../support/photos';

export function housekeepingTests(server) {
  const { database, media } = server;
  const content = Buffer.from('some bytes');

  function cleanUp({ id }, daysLater, store = media) {
    const clock = { now: () => new Date(Date.now() + daysLater * DAY_MS) };
    const writePath = new WritePath(database, clock);
    return housekeeping.run(
      { database, media: store, clock, writePath, log: server.app.log },
      { companyId: id, id },
      new AbortController().signal,
    );
  }
  const filesOf = async ({ id }) =>
    (await Readable.from(media.list(id)).toArray()).sort();
  const photoKeys = (yard, id) =>
    ['display', 'thumbnail'].map(size => photoKey(yard.id, id, size));

  async function yardWithRemovedPhoto() {
    const yard = await newYard(server);
    const photoId = newId();
    const item = await addPhoto(yard.owner, await yard.addItem(), { photoId });
    await yard.owner.call('removeItemPhoto', { id: item.id, photoId });
    return { yard, item, photoId, keys: photoKeys(yard, photoId) };
  }

  test('a removed photo goes only after the grace period, and not during a backup', async () => {
    const { yard, keys } = await yardWithRemovedPhoto();
    await cleanUp(yard, 40);
    await cleanUp(yard, 69);
    await withLock(database.sql, 'backup', () => cleanUp(yard, 71));
    expect(await filesOf(yard)).toEqual(keys);
    await cleanUp(yard, 73);
    expect(await filesOf(yard)).toEqual([]);
  });

  test('whatever may be in use stays', async () => {
    const yard = await newYard(server);
    const { owner } = yard;
    const [photoId, copyId, futureId] = [newId(), newId(), newId()];
    const { id } = await addPhoto(owner, await yard.addItem(), { photoId });
    await owner.call('duplicateItem', { id, copyIds: [copyId] });
    await owner.call('removeItemPhoto', { id, photoId });
    await yard.remove({ id: copyId });
    await addPhoto(owner, await yard.addDonor(), { route: 'addDonorPhoto' });
    await sql`create table contracts ("companyId" uuid, scan jsonb)`.execute(
      database.sql,
    );
    await sql`insert into contracts values (${yard.id}, ${{ id: futureId }})`.execute(
      database.sql,
    );
    await media.add(attachmentKey(yard.id, futureId, 'content'), content);
    await media.add(`${yard.id}/logos/${newId()}`, content);
    const stranger = { id: newId() };
    await media.add(photoKey(stranger.id, newId(), 'display'), content);
    const before = await filesOf(yard);

    await cleanUp(yard, 0);
    await cleanUp(yard, 31);

    expect(before).toHaveLength(6);
    expect(await filesOf(yard)).toEqual(before);
    expect(await filesOf(stranger)).toHaveLength(1);
  });

  test('a photo that is uploaded again just as it is removed is kept', async () => {
    const { yard, item, photoId, keys } = await yardWithRemovedPhoto();
    await cleanUp(yard, 0);
    let upload;
    const racing = Object.assign(Object.create(media), {
      async remove(key) {
        if (!keys.includes(key)) return media.remove(key);
        upload ??= addPhoto(yard.owner, item, { photoId });
        await eventually(async () => {
          const { rows } = await sql`
            select from pg_stat_activity
            where datname = current_database() and wait_event_type = 'Lock'`.execute(
            database.sql,
          );
          expect(rows).toHaveLength(1);
        });
        racing.remove = media.remove;
        await media.remove(key);
      },
    });

    await cleanUp(yard, 31, racing);

    expect((await upload).photos).toMatchObject([{ id: photoId }]);
    expect(await filesOf(yard)).toEqual(keys);
  });

  test('nothing goes while a copy of the database uses the same store', async () => {
    const yard = await server.newCompany();
    await cleanUp(yard, 0);
    const backedUp = await database.sql
      .selectFrom('housekeeping')
      .selectAll()
      .where('companyId', '=', yard.id)
      .executeTakeFirst();
    await cleanUp(yard, 2);
    const newer = photoKey(yard.id, newId(), 'display');
    await media.add(newer, content);

    await database.sql
      .updateTable('housekeeping')
      .set(backedUp)
      .where('companyId', '=', yard.id)
      .execute();
    for (const day of [3, 40, 181, 183]) await cleanUp(yard, day);
    expect(await filesOf(yard)).toEqual([newer]);

    // The other has been silent for half a year, and the grace period has passed since.
    await cleanUp(yard, 214);
    expect(await filesOf(yard)).toEqual([]);
  });

  test('a half-written file goes after a day', async () => {
    const yard = await server.newCompany();
    const folder = join(server.mediaDir, yard.id);
    await media.add(`${yard.id}/whole`, content);
    for (const name of ['old.part', 'new.part'])
      await writeFile(join(folder, name), content);
    for (const name of ['old.part', 'whole'])
      await utimes(join(folder, name), 0, 0);
    await cleanUp(yard, 0);
    expect((await readdir(folder)).sort()).toEqual(['new.part', 'whole']);
  });

  test('rows go when they can no longer be used, and an unsent upload after them', async () => {
    const yard = await server.newCompany();
    const manager = await addColleague(yard, 'manager');
    const { userId } = manager;
    const upload = () =>
      manager.create('uploadAttachment', { name: 'note.txt', file: content });
    const [sent] = [await upload(), await upload()];
    const chat = await newGroup(
      manager,
      'Shed',
      await addColleague(yard, 'sales'),
    );
    await say(manager, chat, '', { attachmentIds: [sent.id] });
    await manager.call('invite', { role: 'sales', days: 7 });
    await startReset(database.sql, { userId, managerId: null }, new Date());
    async function leftAfter(days) {
      await cleanUp(yard, days);
      const left = { files: (await filesOf(yard)).length };
      for (const table of [
        'sessions',
        'passwordResets',
        'outcomes',
        'attachments',
        'invitations',
      ]) {
        const column = table === 'invitations' ? 'makerId' : 'userId';
        const rows = await database.sql
          .selectFrom(table)
          .selectAll()
          .where(column, '=', userId)
          .execute();
        if (rows.length > 0) left[table] = rows.length;
      }
      return left;
    }

    const forOutbox = { files: 2, attachments: 2, outcomes: 5 };
    expect(await leftAfter(0)).toEqual({
      ...forOutbox,
      sessions: 1,
      passwordResets: 1,
      invitations: 1,
    });
    expect(await leftAfter(89)).toEqual({ ...forOutbox, sessions: 1 });
    expect(await leftAfter(179)).toEqual(forOutbox);
    expect(await leftAfter(181)).toEqual({ files: 2, attachments: 1 });
    await cleanUp(yard, 212);
    expect(await filesOf(yard)).toEqual([
      attachmentKey(yard.id, sent.id, 'content'),
    ]);
  });
}
