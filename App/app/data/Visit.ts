import type { Membership } from '@unbolt/data/companies/schema';

import type { Device } from '@app/device/Device';

import type { ApiClient } from './ApiClient';
import type { DataStore } from './DataStore';
import type { ChangeBus } from './live/ChangeBus';

/** One member's time in one company, under one set of rights. */
export interface Visit {
  device: Pick<Device, 'connection' | 'storage' | 'videos' | 'keepAwake'>;
  store: DataStore;
  changes: ChangeBus;
  member: Membership;
  /** The server, user and company that queued edits belong to. */
  author: string;
  /** The author and their rights, which cached data belongs to. */
  scope: string;
  isOver(): boolean;
  /** Refuses once the visit is over, so that nothing is sent as the next member. */
  request: ApiClient['request'];
}
