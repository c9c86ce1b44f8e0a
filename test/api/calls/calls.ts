import { expect, test } from 'vitest';

import { dialledAs } from '@unbolt/data/customers/dialling';
import { DAY_MS } from '@unbolt/data/days';
import { newId } from '@unbolt/data/records/record';

import { makeRecording } from '../../../dev/demo/recording';
import { listenAs } from '../../support/liveSocket';
import { newYard } from '../../support/newYard';
import { connectReporter } from '../../support/reporter';

export async function callTests(server) {
  const yard = await newYard(server);
  const { owner } = yard;
  const post = await connectReporter(server, owner, 'telephony');
  const minutesAgo = minutes =>
    new Date(server.clock.now() - minutes * 60_000).toISOString();
  const list = filter => owner.all('listCalls', filter);
  const reread = ({ id }) => owner.call('getCall', { id });

  async function ring(phone, facts) {
    const call = {
      id: newId(),
      direction: 'in',
      outcome: 'missed',
      phone,
      ...facts,
    };
    expect(await post('call.ended', call)).toBe(204);
    return (await list()).find(each => each.externalId === call.id);
  }

  test('a call is announced once, with its customer, employee and part', async () => {
    const item = await yard.addItem();
    const { id: customerId } = await owner.create('saveCustomer', {
      name: 'Oleg Pak',
      phone: '8 (914) 555-10-01',
    });
    const socket = await listenAs(server.url, owner);
    const facts = {
      id: 'c-1',
      outcome: 'answered',
      employee: 'TEST OWNER',
      article: 'a100',
    };
    const [call] = await Promise.all(
      [1, 2, 3].map(() => ring('79145551001', facts)),
    );

    expect(call).toMatchObject({
      customerId,
      answeredBy: (await owner.call('getAccount')).user.id,
      answeredByName: 'Test owner',
      itemId: item.id,
      part: { article: 'A100', name: 'Door' },
    });
    expect(await ring('112', { id: 'c-1' })).toEqual(call);
    await socket.catchUp();
    expect(socket.changes().filter(({ kind }) => kind === 'call')).toEqual([
      { event: 'call.created', kind: 'call', id: call.id, record: call },
    ]);

    await owner.call('saveCustomer', { id: customerId, name: 'Олег Ким' });
    for (const q of ['ким', '8 914 555-10-01', 'door']) {
      expect(await list({ q })).toMatchObject([{ customerName: 'Олег Ким' }]);
    }
  });

  test.for([
    ['+7 812 555-20-01', '8125552001', true],
    ['914 555 20 02', '+79145552002', true],
    ['030/5552003', '0049 30 5552003', true],
    ['+49 (0)30 5552004', '+49305552004', true],
    ['8 423 255-00-00 доб. 12, +7 914 555-20-05', '89145552005', true],
    ['+7 914 555-20-06', '+1 914 555-20-06', false],
    ['+7 914 555-20-07', '2007', false],
    ['', '', false],
  ])(
    'a card with "%s" and a call from "%s": %s',
    async ([phone, from, isSame]) => {
      const { id } = await owner.create('saveCustomer', {
        name: 'Buyer',
        phone,
      });
      expect((await ring(from)).customerId).toBe(isSame ? id : null);
    },
  );

  test('deleting a mistaken callback makes the missed call wait again', async () => {
    const phone = '+79145559901';
    const missed = await ring(phone, { at: minutesAgo(5) });
    const { id } = await owner.create('saveCall', { direction: 'out', phone });
    expect((await reread(missed)).followUp).toBe('called_back');

    await owner.call('deleteCall', { id });
    expect(await owner.refusal('deleteCall', { id: missed.id })).toMatchObject({
      code: 'call_was_reported',
    });
    expect(await list({ q: phone })).toMatchObject([{ followUp: 'due' }]);
  });

  test('only a number reaches the dialler', () => {
    expect(
      [
        '79145550102',
        '8 (914) 555-01-02 доб. 4',
        '+49 (0)30 555',
        '*#06#',
        'anonymous',
      ].map(dialledAs),
    ).toEqual(['+79145550102', '89145550102', '+4930555', '06', '']);
  });

  test.for([
    [1, [0, 1, 2, 3]],
    [2, [3, 2, 1, 0]],
    [3, 'at once'],
  ])(
    'callbacks are marked whatever the order of reports: %s',
    async ([caller, order]) => {
      const phone = `+7914555300${caller}`;
      const reports = [
        {},
        { direction: 'out' },
        { direction: 'out', outcome: 'answered' },
        { direction: 'out', outcome: 'answered' },
      ].map((facts, index) => ({ ...facts, at: minutesAgo(10 - index) }));
      if (Array.isArray(order)) {
        for (const index of order) await ring(phone, reports[index]);
      } else await Promise.all(reports.map(facts => ring(phone, facts)));

      expect((await list({ q: phone })).reverse()).toMatchObject([
        {
          outcome: 'missed',
          followUp: 'called_back',
          followedUpAt: reports[2].at,
        },
        { outcome: 'no_answer', isCallback: true, followUp: null },
        { outcome: 'answered', isCallback: true },
        { outcome: 'answered', isCallback: false },
      ]);
      const sizes = {
        to_call_back: 0,
        missed: 1,
        incoming: 1,
        outgoing: 3,
        callbacks: 2,
      };
      for (const [only, size] of Object.entries(sizes)) {
        expect(await list({ q: phone, only }), only).toHaveLength(size);
      }
    },
  );

  test('a missed call waits for a week, until somebody gets through', async () => {
    const phone = '+79145554001';
    const waiting = async () => (await owner.call('countCallsToReturn')).count;
    const before = await waiting();
    const old = await ring(phone, { at: minutesAgo(8 * 24 * 60) });
    const missed = await ring(phone, {
      at: minutesAgo(5),
      employee: 'Test owner',
    });
    await ring(phone, { direction: 'out' });
    expect(await reread(missed)).toMatchObject({
      followUp: 'tried',
      answeredByName: null,
    });
    expect(await waiting()).toBe(before + 1);

    const taken = await ring(phone, {
      outcome: 'answered',
      employee: 'Line 2',
    });
    expect(taken).toMatchObject({ answeredBy: null, answeredByName: 'Line 2' });
    expect((await reread(missed)).followUp).toBe('called_again');
    expect((await reread(old)).followUp).toBe('due');
    expect(await waiting()).toBe(before);
  });

  test("a number's other calls follow it to a customer, and later ones too", async () => {
    const first = await ring('+79145555001');
    const second = await ring('8 914 555 50 01');
    const stranger = await ring('+79145555002');
    const { id: customerId } = await owner.create('saveCustomer', {
      name: 'Garage',
      phone: '+7 423 255-50-00',
    });
    const callback = await ring('84232555000', {
      direction: 'out',
      outcome: 'answered',
    });

    const wrong = await owner.create('saveCustomer', { name: 'Wrong' });
    await owner.call('saveCall', { id: first.id, customerId: wrong.id });
    expect(await list({ customerId: wrong.id })).toHaveLength(2);
    expect(await owner.call('saveCall', { id: second.id, customerId })).toEqual(
      await reread(second),
    );
    expect(await reread(first)).toMatchObject({
      customerId,
      followUp: 'called_back',
    });
    expect((await reread(callback)).isCallback).toBe(true);
    expect((await ring('9145555001')).customerId).toBe(customerId);
    expect(await list({ customerId })).toHaveLength(4);

    await owner.create('saveCustomer', { name: 'Ilya', phone: '89145555002' });
    expect((await reread(stranger)).customerName).toBe('Ilya');
  });

  test('a call logged by hand can be corrected, and a reported one cannot', async () => {
    const missed = await ring('+79145556001', { at: minutesAgo(1) });
    const logged = await owner.create('saveCall', {
      direction: 'out',
      phone: '89145556001',
      at: '2999-01-01T00:00:00Z',
    });
    expect(logged).toMatchObject({
      isCallback: true,
      answeredByName: 'Test owner',
      at: logged.createdAt,
    });

    await owner.call('saveCall', { id: logged.id, phone: '89145556002' });
    expect((await reread(missed)).followUp).toBe('due');
    expect(
      await owner.refusal('saveCall', { id: missed.id, outcome: 'answered' }),
    ).toMatchObject({
      errors: [{ field: 'outcome', code: 'read_only' }],
    });
  });

  test('a recording may come later, and is served in ranges behind its own expiring link', async () => {
    const sound = makeRecording(1);
    const recording = { name: 'a.wav', content: sound.toString('base64') };
    expect(await post('call.recorded', { id: 'c-2', recording })).toBe(404);
    const { id } = await ring('+79145557001', {
      id: 'c-2',
      outcome: 'answered',
    });
    expect((await owner.attempt('getRecordingLink', { id })).status).toBe(404);
    expect(await post('call.recorded', { id: 'c-2', recording })).toBe(204);
    await post('call.recorded', {
      id: 'c-2',
      recording: { content: btoa('other') },
    });

    const { url } = await owner.call('getRecordingLink', { id });
    const get = path =>
      fetch(server.url + path, { headers: { range: 'bytes=100-199' } });
    const part = await get(url);
    expect([part.status, part.headers.get('content-type')]).toEqual([
      206,
      'audio/wav',
    ]);
    expect(Buffer.from(await part.arrayBuffer())).toEqual(
      sound.subarray(100, 200),
    );

    const other = await ring('+79145557002', {
      outcome: 'answered',
      recording,
    });
    expect((await get(url.replace(id, other.id))).status).toBe(403);
    expect((await get(url.split('?')[0])).status).toBe(403);

    const clerk = await yard.add('sales');
    const theirs = await clerk.call('getRecordingLink', { id });
    expect((await get(theirs.url)).status).toBe(206);
    const [member] = (await clerk.call('getAccount')).memberships;
    await owner.call('saveMember', { id: member.id, role: 'warehouse' });
    expect((await get(theirs.url)).status).toBe(403);

    server.clock.advance(DAY_MS / 12);
    expect((await get(url)).status).toBe(403);
  });
}
