import { EventEmitter } from 'node:events';
import { Writable } from 'node:stream';

import { expect, onTestFinished, test, vi } from 'vitest';

import { HEARTBEAT_MS } from '@unbolt/data/sync/schema';
import { ChatWatch } from '@unbolt/server/features/buyerChat/ChatWatch';

import { eventually, listenAs } from '../support/liveSocket';
import { newYard } from '../support/newYard';
import { atOnce } from './support';

const MB = 2 ** 20;

export function slowReaderTests(server) {
  /** Both ends of a member's socket. */
  async function connect(member) {
    let served;
    server.app.websocketServer.once('connection', socket => (served = socket));
    const { socket } = await listenAs(server.url, member);
    onTestFinished(() => socket.terminate());
    return { socket, served };
  }

  test('a socket that stops reading is dropped, and its neighbour misses nothing', async () => {
    const { owner, addItem, addDonor } = await newYard(server);
    const { id } = await addDonor();
    await atOnce(50, () =>
      addItem({ donorId: id, textBlock: '№'.repeat(4000) }),
    );
    const neighbour = await listenAs(server.url, owner);
    const { socket, served } = await connect(owner);
    socket.pause();

    // The system's own buffers fill first. Each edit of the donor sends all its parts.
    for (let edits = 1; served.readyState === served.OPEN; edits++) {
      expect(served.bufferedAmount).toBeLessThan(5 * MB);
      await owner.call('saveDonor', { id, model: `Mark ${edits}` });
      await eventually(() =>
        expect(neighbour.changes().length).toBe(51 * edits),
      );
    }
  });

  test('answers to pings do not pile up for a socket that reads none', async () => {
    const { socket, served } = await connect((await server.newCompany()).owner);
    const pong = vi.spyOn(served, 'pong');
    const ping = () =>
      new Promise(heard => served.once('ping', heard) && socket.ping());
    await ping();
    vi.spyOn(served, 'bufferedAmount', 'get').mockReturnValue(1);
    await ping();
    expect(pong).toHaveBeenCalledOnce();
  });

  test("a buyer's event stream that is full is dropped", async () => {
    const { id: companyId, owner } = await server.newCompany();
    await owner.call('saveSite', { hasChat: true });
    vi.useFakeTimers({ toFake: ['setInterval'] });
    onTestFinished(() => vi.useRealTimers());
    const watch = new ChatWatch({
      ...server,
      notifications: new EventEmitter(),
    });
    const stream = await new Promise(written => {
      const stuck = new Writable({
        highWaterMark: 1,
        write: () => written(stuck),
      });
      watch.add({
        companyId,
        externalId: 'buyer',
        visitor: 'buyer',
        stream: stuck,
      });
    });
    vi.advanceTimersByTime(HEARTBEAT_MS);
    expect(stream.destroyed).toBe(true);
  });
}
