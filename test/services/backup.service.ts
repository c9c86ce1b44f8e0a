import { hash, randomUUID } from 'node:crypto';
import {
  appendFile,
  cp,
  mkdir,
  readdir,
  readFile,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';

import { sql } from 'kysely';
import { afterAll, afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { backUp } from '@unbolt/server/backup/backUp';
import { restore } from '@unbolt/server/backup/restore';
import { connectDatabase } from '@unbolt/server/database/connect';
import {
  appliedMigrations,
  migrate,
  migrationNames,
} from '@unbolt/server/database/migrate';
import { readFeed } from '@unbolt/server/features/sync/feed';
import { fileIdOf, namedFiles } from '@unbolt/server/housekeeping/namedFiles';
import { openStore } from '@unbolt/server/media/openStore';
import { CompanyData } from '@unbolt/server/records/CompanyData';
import {
  keptSecretKey,
  loadSecretKey,
  readSettings,
} from '@unbolt/server/settings';

import { dropDatabase, ensureDatabase } from '../../dev/databases';
import { loadDemoYardOnce } from '../../dev/demo/loadDemoYard';
import { newYard } from '../support/newYard';
import { addPhoto } from '../support/photos';
import { startProgram } from '../support/programs';
import { startRealServer } from '../support/realServer';
import { newPath, onBucket, onFolder } from './stores';

const names = [];
afterAll(() => Promise.all(names.map(dropDatabase)));
afterEach(() => vi.unstubAllEnvs());

async function siteOf(database, store) {
  const environment = { ...store, DATABASE_URL: database.url };
  const settings = readSettings(environment);
  return {
    database,
    settings,
    media: await openStore(settings),
    admin: (...words) => startProgram('admin', words, environment).ended,
    restore: (folder, options) => restore(database, settings, folder, options),
    backUp: (folder = newPath()) =>
      backUp(database, settings, folder).then(() => folder),
  };
}

/** An empty database with a store. */
async function newSite(store) {
  const name = `unbolt_test_${randomUUID().slice(0, 8)}`;
  names.push(name);
  return siteOf(
    await connectDatabase(await ensureDatabase(name)),
    store ?? (await onFolder()),
  );
}

/** All rows, less the feed's positions, which a restore moves. */
async function rowsOf({ database }) {
  const tables = {};
  for (const { name, schema } of await database.sql.introspection.getTables()) {
    if (schema !== 'public') continue;
    const { rows } = await sql`
      select to_jsonb(whole) - ${name === 'changes' ? 'position' : ''}::text as row
      from ${sql.id(name)} whole order by 1`.execute(database.sql);
    tables[name] = rows.filter(
      ({ row }) => name !== 'counters' || !row.name.startsWith('changes'),
    );
  }
  return tables;
}

async function filesOf({ media }, ids = companyIds) {
  const files = {};
  for (const id of ids) {
    for await (const key of media.list(id))
      files[key] = hash('sha1', await buffer(await media.read(key)));
  }
  return files;
}

const source = await newSite();
const secretKey = await loadSecretKey(source.settings);
await migrate(source.database);
await loadDemoYardOnce(source.database, source.media, secretKey);
// Or it might happen by itself between this look and a backup.
await sql`select fold_stock_totals()`.execute(source.database.sql);
const rows = await rowsOf(source);
const companyIds = rows.companies.map(({ row }) => row.id);
const files = await filesOf(source);
const backup = await source.backUp();

test('a backup restores with equal data and files, from a folder to a bucket and back', async () => {
  const inBucket = await newSite({
    ...(await onBucket()),
    SECRET_KEY: secretKey,
  });
  const inFolder = await newSite({
    ...(await onFolder()),
    SECRET_KEY: secretKey,
  });
  const second = newPath();

  expect(await inBucket.admin('restore', backup)).toMatchObject({
    code: 0,
    stderr: '',
  });
  expect(await inBucket.admin('backup', second)).toMatchObject({
    code: 0,
    stderr: '',
  });
  await inFolder.restore(second);

  expect(Object.keys(files).length).toBeGreaterThan(10);
  for (const site of [inBucket, inFolder]) {
    expect(await rowsOf(site)).toEqual(rows);
    expect(await filesOf(site)).toEqual(files);
  }
  expect(await readdir(second)).not.toContain('secret-key');
});

test('a backup is private, and brings the made secret key', async () => {
  for (const path of ['', ...(await readdir(backup, { recursive: true }))]) {
    expect((await stat(join(backup, path))).mode & 0o077).toBe(0);
  }
  const site = await newSite();
  await site.restore(backup);
  expect(await keptSecretKey(site.settings.MEDIA_DIR)).toBe(secretKey);

  const withOtherKey = await newSite({
    ...(await onFolder()),
    SECRET_KEY: randomUUID(),
  });
  await expect(withOtherKey.restore(backup)).rejects.toThrow(
    'made with another secret key',
  );
  await withOtherKey.restore(backup, { newSecretKey: true });
  expect(await filesOf(withOtherKey)).toEqual(files);
});

test('no cursor from before a restore is taken, even from another restore of the same backup', async () => {
  const feed = ({ database }, after) =>
    readFeed(
      new CompanyData(database.sql, rows.items[0].row.companyId),
      after,
      ['item'],
      100_000,
    );
  let earlier = await feed(source, 0);
  for (const site of [await newSite(), await newSite()]) {
    await site.restore(backup);
    await expect(feed(site, earlier.position)).rejects.toThrow('cursor');
    const afresh = await feed(site, 0);
    expect(afresh.changes).toEqual(earlier.changes);
    expect((await feed(site, afresh.position)).changes).toEqual([]);
    earlier = afresh;
  }
});

test('a backup of a busy server has every file that its rows name', async () => {
  const server = await startRealServer();
  onTestFinished(server.stop);
  const yard = await newYard(server);
  const addPart = async () => addPhoto(yard.owner, await yard.addItem());
  await addPart();
  const busy = await siteOf(server.database, { MEDIA_DIR: server.mediaDir });
  let isOver = false;
  const backingUp = busy.backUp().finally(() => (isOver = true));
  while (!isOver) await addPart();

  const site = await newSite();
  await site.restore(await backingUp);
  const named = [...(await namedFiles(site.database.sql, yard.id))];
  expect(named).not.toEqual([]);
  expect(Object.keys(await filesOf(site, [yard.id])).map(fileIdOf)).toEqual(
    expect.arrayContaining(named),
  );
});

test("an older release's database is backed up untouched, and restored through the migrations", async () => {
  const [old, site] = [await newSite(), await newSite()];
  await migrate(old.database, '005-warehouse');
  await sql`insert into companies select * from jsonb_populate_record(null::companies, ${rows.companies[0].row})`.execute(
    old.database.sql,
  );

  await site.restore(await old.backUp());

  expect(await appliedMigrations(old.database)).toHaveLength(5);
  expect(await appliedMigrations(site.database)).toEqual(migrationNames);
  expect((await rowsOf(site)).companies).toEqual([rows.companies[0]]);
});

test('a damaged or newer backup is refused by name, and leaves nothing behind', async () => {
  const site = await newSite();
  const photo = `media/${Object.keys(files)[0]}`;
  const manifest = JSON.parse(
    await readFile(join(backup, 'manifest.json'), 'utf8'),
  );
  const rewrite = (at, fields) =>
    writeFile(at('manifest.json'), JSON.stringify({ ...manifest, ...fields }));
  async function cutUnnoticed(at) {
    const cut = (await readFile(at('database.dump'))).subarray(0, -2000);
    await writeFile(at('database.dump'), cut);
    await rewrite(at, {
      files: { ...manifest.files, 'database.dump': hash('sha256', cut) },
    });
  }

  for (const [spoil, sentence] of [
    [at => rm(at(photo)), `${photo} is missing`],
    [at => appendFile(at('database.dump'), '!'), 'database.dump has changed'],
    [at => rm(at('manifest.json')), 'holds no finished backup'],
    [at => writeFile(at('manifest.json'), '{'), 'manifest.json cannot be read'],
    [
      at => rewrite(at, { files: { ...manifest.files, 'media/../x': '' } }),
      'manifest.json cannot be read',
    ],
    [
      at => rewrite(at, { migrations: ['999-later'] }),
      'newer Unbolt (it has the migration 999-later)',
    ],
    [at => rewrite(at, { format: 2 }), 'newer Unbolt (it has format 2)'],
    [cutUnnoticed, 'Nothing was restored.'],
  ]) {
    const folder = newPath();
    await cp(backup, folder, { recursive: true });
    await spoil(path => join(folder, path));
    await expect(site.restore(folder)).rejects.toThrow(sentence);
    expect([await rowsOf(site), await filesOf(site)]).toEqual([{}, {}]);
  }
  expect(await keptSecretKey(site.settings.MEDIA_DIR)).toBeUndefined();
});

test('nothing is written over, and a wrong store makes no backup', async () => {
  await expect(source.restore(backup)).rejects.toThrow(
    'The database is not empty',
  );
  await expect(source.backUp(backup)).rejects.toThrow('is not empty');
  expect(await readdir(backup)).toContain('manifest.json');

  const folder = newPath();
  const mistaken = await siteOf(source.database, await onFolder());
  await expect(mistaken.backUp(folder)).rejects.toThrow('none of the files');
  expect(await readdir(folder)).toEqual([]);
});

test('a missing or old pg_dump is named, and none is given a password as an argument', async () => {
  const PATH = newPath();
  await mkdir(PATH);
  vi.stubEnv('PATH', PATH);
  const install = version =>
    writeFile(
      join(PATH, 'pg_dump'),
      `#!/bin/sh\n[ "$1" = --version ] && echo ${version} && exit\necho "$* with $PGPASSWORD" >&2; exit 1`,
      { mode: 0o700 },
    );
  await expect(source.backUp()).rejects.toThrow('pg_dump is missing');
  await install('9.6');
  await expect(source.backUp()).rejects.toThrow('pg_dump 9 is older');

  await install('99.1');
  const database = {
    ...source.database,
    url: 'postgres://olga:p%40ss@127.0.0.1/yard',
  };
  await expect(backUp(database, source.settings, newPath())).rejects.toThrow(
    /failed\.( --[\w=-]+)+ with p@ss$/,
  );
});
