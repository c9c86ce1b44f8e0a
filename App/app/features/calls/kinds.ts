import {
  mdiPhoneIncomingOutline,
  mdiPhoneMissedOutline,
  mdiPhoneOutgoingOutline,
  mdiPhoneReturnOutline,
} from '@mdi/js';
import type { TFunction } from 'i18next';

import type { Call } from '@unbolt/data/calls/schema';

export const callKinds = {
  in: { icon: mdiPhoneIncomingOutline, tone: 'secondary' },
  out: { icon: mdiPhoneOutgoingOutline, tone: 'secondary' },
  missed: { icon: mdiPhoneMissedOutline, tone: 'danger' },
  callback: { icon: mdiPhoneReturnOutline, tone: 'accent' },
} as const;

export function kindOf(call: Call): keyof typeof callKinds {
  if (call.isCallback) return 'callback';
  return call.outcome === 'missed' ? 'missed' : call.direction;
}

export const callerOf = (call: Call, t: TFunction) =>
  call.customerName ?? (call.phone || t('calls.hiddenNumber'));
