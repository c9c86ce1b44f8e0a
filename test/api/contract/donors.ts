import { expect, test } from 'vitest';

import { newId } from '@unbolt/data/records/record';

import { newYard } from '../../support/newYard';

export function donorTests(server) {
  test('a donor needs a make and a model, and gets the next free number', async () => {
    const { owner, addDonor } = await newYard(server);
    expect((await owner.refusal('saveDonor', { id: newId() })).errors).toEqual([
      { field: 'make', code: 'required' },
      { field: 'model', code: 'required' },
    ]);

    await addDonor({ number: '2' });
    const lettered = await addDonor({ number: 'k-7' });
    expect((await addDonor()).number).toBe('1');
    expect((await addDonor()).number).toBe('3');
    await expect(addDonor({ number: 'K-7' })).rejects.toThrow('already in use');
    expect(
      await owner.call('saveDonor', { id: lettered.id, number: '' }),
    ).toMatchObject({ number: 'K-7', version: 1 });
  });

  test('a VIN may be a frame number, and is never longer than 17 characters', async () => {
    const { addDonor } = await newYard(server);
    expect((await addDonor({ vin: 'gx110-6012345' })).vin).toBe(
      'GX110-6012345',
    );
    // In capitals each ß becomes two letters.
    for (const vin of ['W'.repeat(18), 'ß'.repeat(17)]) {
      await expect(addDonor({ vin })).rejects.toThrow('vin: Use at most 17');
    }
  });

  test('donors are found by car, VIN and plate, and first by their own number', async () => {
    const { owner, addDonor } = await newYard(server);
    await addDonor({ number: '12', plate: 'А777ВС' });
    await addDonor({ number: 'M', model: 'Mark II', vin: 'GX110-6012345' });
    const found = async q =>
      (await owner.all('listDonors', { q, limit: 1 })).map(car => car.number);

    expect(await found('')).toEqual(['M', '12']);
    expect(await found('12')).toEqual(['12', 'M']);
    expect(await found('mark toyota')).toEqual(['M']);
    expect(await found('gx1106012')).toEqual(['M']);
    expect(await found('a777bc')).toEqual(['12']);
    expect(await owner.call('countDonors', { q: 'camry' })).toEqual({
      count: 1,
    });
  });

  test("a donor's edit reaches its parts and their search, but not their history", async () => {
    const { owner, addDonor, addItem } = await newYard(server);
    const { id } = await addDonor({ engine: '1AZ' });
    const item = await addItem({ donorId: id });

    await owner.call('saveDonor', { id, engine: '2AZ-FE' });

    expect(await owner.all('listItems', { car: '2azfe' })).toMatchObject([
      { id: item.id, car: { engine: '2AZ-FE' }, version: 2 },
    ]);
    expect(await owner.all('listItemHistory', { id: item.id })).toHaveLength(1);
    expect(await owner.all('listDonorHistory', { id })).toMatchObject([
      { changes: { engine: ['1AZ', '2AZ-FE'] } },
      { action: 'created' },
    ]);
    await owner.call('saveItem', { id: item.id, donorId: null });
    expect(await owner.all('listItems', { car: 'camry' })).toEqual([]);
  });
}
