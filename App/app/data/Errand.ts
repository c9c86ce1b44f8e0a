import type { i18n } from 'i18next';

import type { Device } from '@app/device/Device';

import type { ApiClient } from './ApiClient';
import type { SessionState } from './session/slice';

/** What work needs that is also done while the app is closed. */
export interface Errand {
  device: Pick<Device, 'storage' | 'notifier' | 'widget'>;
  client: ApiClient;
  i18n: i18n;
  session(): SessionState;
}
