import type { AxiosAdapter } from 'axios';

export type Socket = Pick<
  WebSocket,
  'onopen' | 'onmessage' | 'onclose' | 'send' | 'close'
>;

export interface Releases {
  /** Settles when a newer release has been fetched. */
  newer: Promise<void>;
  reload(): void;
}

export interface Connection {
  /** A browser knows its server. Without it, sign-in asks for the address. */
  serverUrl?: string;
  /** Names a phone among the user's signed-in devices. */
  phoneModel?: string;
  /** How requests travel, when it is not axios's own way. */
  httpAdapter?: AxiosAdapter;
  /** Where the app's code comes from the server too. */
  releases?: Releases;
  openSocket(url: string): Socket;
  /** The network changed or the app came forward: a good time to try the server. */
  onChange(listener: () => void): () => void;
}
