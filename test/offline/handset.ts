import axios from 'axios';
import { expect, vi } from 'vitest';
import { WebSocket } from 'ws';

import { replies } from '@app/data/cache/replies';
import { overlayRecord } from '@app/data/outbox/overlay';
import { selectAuthor } from '@app/data/session/slice';
import { stockKinds } from '@app/data/stock/StockPages';
import { createRuntime } from '@app/redux/createRuntime';

import { memoryStorage } from '../support/memoryStorage';

export const eventually = check =>
  vi.waitFor(check, { timeout: 40_000, interval: 20 });

const byId = records => records.toSorted((a, b) => (a.id < b.id ? -1 : 1));

/** The stock that the server lets a member see. */
export async function stockOf(member) {
  const { changes } = await member.changesAfter('', {
    kinds: stockKinds.join(),
  });
  return byId(changes.map(change => change.record));
}

/** The app's real data layer, on a disk and a network that a test can break. */
export class Handset {
  isOffline = false;
  /** Stands between the app and the server. */
  meddle = (_request, deliver) => deliver();
  requests = [];
  sockets = new Set();
  listeners = new Set();

  constructor(server, storage = memoryStorage()) {
    this.server = server;
    this.storage = storage;
  }

  get state() {
    return this.runtime.store.getState();
  }

  get unsent() {
    return this.state.sync.unsent;
  }

  get outbox() {
    return this.runtime.workspace().outbox;
  }

  async start() {
    const life = { isOver: false };
    // Like a killed process, a stopped app neither writes nor hears anything more.
    const whileAlive =
      run =>
      async (...args) => {
        const result = life.isOver || run(...args);
        await Promise.allSettled([result]);
        return life.isOver ? new Promise(() => {}) : result;
      };
    const storage = this.storage.newTab();
    this.runtime = createRuntime({
      storage: {
        ...storage,
        open: name =>
          new Proxy(storage.open(name), {
            get: (disk, method) =>
              whileAlive((...args) => disk[method](...args)),
          }),
      },
      keepAwake: () => () => {},
      connection: {
        httpAdapter: whileAlive(request => this.carry(request)),
        openSocket: url => this.openSocket(url),
        onChange: listener => {
          this.listeners.add(listener);
          return () => this.listeners.delete(listener);
        },
      },
    });
    const stop = this.runtime.start();
    this.stop = () => {
      life.isOver = true;
      stop();
      storage.close();
    };
    await eventually(() => expect(this.state._persist.rehydrated).toBe(true));
    return this.ready();
  }

  restart() {
    this.stop();
    return this.start();
  }

  async signIn({ login, password }) {
    await this.runtime.client.signIn(this.server.url, login, password);
    await this.runtime.persistor.flush();
    return this.ready();
  }

  async ready() {
    await eventually(() =>
      expect(this.state.sync.readyFor ?? '').toBe(selectAuthor(this.state)),
    );
    return this;
  }

  downloaded() {
    return eventually(() => expect(this.state.sync.isCopyComplete).toBe(true));
  }

  setOffline(isOffline) {
    this.isOffline = isOffline;
    if (isOffline) this.dropSockets();
    for (const listener of this.listeners) listener();
  }

  dropSockets() {
    for (const socket of this.sockets) socket.terminate();
    this.sockets.clear();
  }

  save(name, input) {
    return this.outbox.submit(name, input);
  }

  /** What a screen would show. */
  async read(name, input = {}) {
    const question = { name, input };
    const { data } = await this.runtime.store.dispatch(
      replies.endpoints.read.initiate(question, {
        subscribe: false,
        forceRefetch: true,
      }),
    );
    return overlayRecord(this.unsent, question, data);
  }

  copy() {
    return this.runtime.workspace().stock.use(async pages => {
      const records = stockKinds.map(async kind => {
        const ids = pages.pages(kind).flatMap(page => page.map(({ id }) => id));
        const found = await pages.records(kind, ids);
        return ids.map(id => found.get(id));
      });
      return byId((await Promise.all(records)).flat());
    });
  }

  async carry(request) {
    if (this.isOffline) throw new Error('No signal.');
    this.requests.push(request);
    const deliver = () =>
      axios.getAdapter('http')({ ...request, proxy: false });
    return this.meddle(request, deliver);
  }

  openSocket(url) {
    const socket = new WebSocket(url).on('error', () => {});
    this.sockets.add(socket);
    if (this.isOffline) this.dropSockets();
    return socket;
  }
}
