import { createRequiredContext } from '@app/hooks/createRequiredContext';

import type { ApiClient } from './ApiClient';
import type { DataStore } from './DataStore';
import type { ChangeBus } from './live/ChangeBus';
import type { Visit } from './Visit';
import type { Workspace } from './Workspace';

/** The data layer's parts. It needs no screen, so tests can drive several at once. */
export interface Runtime {
  device: Visit['device'];
  store: DataStore;
  client: ApiClient;
  changes: ChangeBus;
  /** The signed-in member's. It throws when there is none. */
  workspace(): Workspace;
}

export const [RuntimeContext, useRuntime] =
  createRequiredContext<Runtime>('Runtime');
