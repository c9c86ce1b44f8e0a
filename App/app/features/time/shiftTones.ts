import type { ShiftStatus } from '@unbolt/data/time/schema';

import type { Tone } from '@app/theme';

export const shiftTones: Record<ShiftStatus, Tone> = {
  open: 'accent',
  awaiting: 'waiting',
  flagged: 'waiting',
  closed: 'good',
  rejected: 'danger',
};
