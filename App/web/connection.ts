import type { Connection } from '@app/device/Connection';

import { listen } from './listen';

export const connection: Connection = {
  serverUrl: window.location.origin,
  openSocket: url => new WebSocket(url),
  onChange: listener => listen(['online', 'offline', 'focus'], listener),
};
