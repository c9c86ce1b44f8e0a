import type { Device } from '@app/device/Device';
import { createRequiredContext } from '@app/hooks/createRequiredContext';

import type { ApiClient } from './ApiClient';
import type { DataStore } from './DataStore';
import type { ChangeBus } from './live/ChangeBus';

/** The data layer's parts. It needs no screen, so tests can drive several at once. */
export interface Runtime {
  device: Pick<Device, 'connection' | 'storage'>;
  store: DataStore;
  client: ApiClient;
  changes: ChangeBus;
}

export const [RuntimeContext, useRuntime] =
  createRequiredContext<Runtime>('Runtime');
