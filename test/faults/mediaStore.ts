import { Readable } from 'node:stream';

import { expect, onTestFinished, test, vi } from 'vitest';

import { newId } from '@unbolt/data/records/record';

import { preview, start } from '../support/imports';
import { redAndBlue } from '../support/photos';
import { BusyDay } from './BusyDay';
import { diceOf } from './support';

function fail() {
  throw Object.assign(new Error('No space left.'), { code: 'ENOSPC' });
}

export function mediaStoreTests(server) {
  const add = server.media.add.bind(server.media);
  const failAfterwards = (...file) => add(...file).then(fail);
  const failMidway = key =>
    add(
      key,
      Readable.from(['half', 'rest']).map(part =>
        part === 'half' ? part : fail(),
      ),
    );

  function meddleWith(method) {
    const spy = vi.spyOn(server.media, method);
    onTestFinished(() => spy.mockRestore());
    return spy;
  }

  test('uploads arrive whole and once, wherever in a write the store fails', async () => {
    const { pick } = diceOf('store');
    meddleWith('add').mockImplementation(async (...file) =>
      pick([add, add, add, add, fail, failMidway, failAfterwards])(...file),
    );
    const day = await new BusyDay(server).open(['upload', 'upload', 'upload']);
    onTestFinished(() => day.abandon());
    await day.afterWrites(60);
    await day.expectNothingLost();
    expect(day.repeats).toBeGreaterThan(0);
  });

  test('a file that was stored without its record is taken again, from whoever has it', async () => {
    const { owner } = await server.newCompany();
    const file = await redAndBlue().png().toBuffer();
    const upload = { id: newId(), name: 'door.png', file };
    const statusOf = async fields =>
      (await owner.attempt('uploadAttachment', { ...upload, ...fields }))
        .status;
    meddleWith('add')
      .mockImplementationOnce(add)
      .mockImplementationOnce(failAfterwards);

    expect(await statusOf()).toBe(500);
    expect(
      await statusOf({ file: await redAndBlue(40).png().toBuffer() }),
    ).toBe(404);
    expect(await statusOf()).toBe(200);
  });

  test('an import whose file cannot be read says so, and can go on', async () => {
    const { owner } = await server.newCompany();
    const checked = await preview(owner, 'Name;Price\nDoor;5');
    meddleWith('read').mockImplementationOnce(fail);
    expect((await start(owner, checked)).status).toBe('failed');
    expect((await start(owner, checked)).status).toBe('done');
    expect(await owner.all('listItems')).toHaveLength(1);
  });
}
