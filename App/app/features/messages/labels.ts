import {
  mdiCheckCircleOutline,
  mdiCloseCircleOutline,
  mdiFileAlertOutline,
  mdiFileCheckOutline,
  mdiHelpCircleOutline,
  mdiPackageVariantClosed,
} from '@mdi/js';

import type { MessageLabel } from '@unbolt/data/chats/schema';

import type { Tone } from '@app/theme';

export const labelLooks: Record<MessageLabel, { tone: Tone; icon: string }> = {
  filed: { tone: 'purple', icon: mdiFileCheckOutline },
  not_filed: { tone: 'waiting', icon: mdiFileAlertOutline },
  packed: { tone: 'good', icon: mdiPackageVariantClosed },
  not_found: { tone: 'danger', icon: mdiCloseCircleOutline },
  found: { tone: 'teal', icon: mdiCheckCircleOutline },
  clarifying: { tone: 'yellow', icon: mdiHelpCircleOutline },
};
