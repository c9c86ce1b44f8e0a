import { dequal } from 'dequal';

import { parseOrRefuse, Problem } from '@unbolt/data/Problem';
import { ACCESS_CHANGED, socketHelloSchema } from '@unbolt/data/sync/schema';

const [CONNECTING, OPEN, CLOSED] = [0, 1, 3];
const CUT_OFF = 1006;

/** Like a real socket's, events never fire inside the call that caused them. */
const later = fire => void Promise.resolve().then(fire);

/** A WebSocket whose other end is the fake server. */
class FakeSocket {
  readyState = CONNECTING;
  onopen = null;
  onmessage = null;
  onclose = null;
  onerror = null;
  unsubscribe = () => {};

  constructor(url, server, isReachable) {
    this.url = url;
    this.server = server;
    later(() => {
      if (this.readyState !== CONNECTING) return;
      if (!isReachable) return this.drop();
      this.readyState = OPEN;
      this.onopen?.({});
    });
  }

  send(text) {
    if (this.readyState === CONNECTING) throw new Error('Not open yet.');
    if (this.readyState === CLOSED) return;
    this.closeIfRefused(() => {
      const hello = parseOrRefuse(socketHelloSchema, JSON.parse(text));
      const member = this.server.memberFor(hello);
      this.unsubscribe = this.server.subscribe(hello, frame =>
        this.closeIfRefused(() =>
          dequal(this.server.memberFor(hello), member)
            ? this.deliver(JSON.parse(frame))
            : this.close(ACCESS_CHANGED, 'rights_changed'),
        ),
      );
    });
  }

  close(code = 1000, reason = '') {
    if (this.readyState === CLOSED) return;
    this.readyState = CLOSED;
    this.unsubscribe();
    later(() => this.onclose?.({ code, reason, wasClean: code !== CUT_OFF }));
  }

  /** Sends the client any message, such as one that leaves a gap or comes twice. */
  deliver(message) {
    later(() => {
      if (this.readyState !== OPEN) return;
      this.onmessage?.({ data: JSON.stringify(message) });
    });
  }

  /** The network fails under it. */
  drop() {
    if (this.readyState === CLOSED) return;
    later(() => this.onerror?.({}));
    this.close(CUT_OFF);
  }

  closeIfRefused(run) {
    try {
      run();
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      this.close(ACCESS_CHANGED, error.document.code);
    }
  }
}

/** `connect` is the WebSocket factory to hand to the app. */
export function fakeSockets(server, isOffline = () => false) {
  const all = [];
  const open = () => all.filter(socket => socket.readyState === OPEN);
  return {
    all,
    open,
    connect(url) {
      const socket = new FakeSocket(url, server, !isOffline());
      all.push(socket);
      return socket;
    },
    /** Plays these events (see `changeOf`) in turn, each at the next cursor. */
    async replay(...changes) {
      for (const change of changes) {
        const company = [...server.companies.values()].find(
          ({ id, storage }) =>
            id === change.record?.companyId ||
            storage.find(change.kind, change.id),
        );
        await company.replay(change);
      }
    },
    drop: () => all.forEach(socket => socket.drop()),
  };
}
