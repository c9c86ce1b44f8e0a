import type { Period } from '@unbolt/data/cash/period';
import { addDays } from '@unbolt/data/days';

const lastDays = (count: number, to: string): Period => ({
  from: addDays(to, 1 - count),
  to,
});
const monthUpTo = (to: string): Period => ({
  from: `${to.slice(0, 7)}-01`,
  to,
});
const yearUpTo = (to: string): Period => ({
  from: `${to.slice(0, 4)}-01-01`,
  to,
});
const eveOf = ({ from }: Period) => addDays(from, -1);

/** Each takes the company's today. */
export const presets = {
  today: (today: string) => lastDays(1, today),
  yesterday: (today: string) => lastDays(1, addDays(today, -1)),
  last7Days: (today: string) => lastDays(7, today),
  last30Days: (today: string) => lastDays(30, today),
  thisMonth: monthUpTo,
  lastMonth: (today: string) => monthUpTo(eveOf(monthUpTo(today))),
  thisYear: yearUpTo,
  lastYear: (today: string) => yearUpTo(eveOf(yearUpTo(today))),
};

export type Preset = keyof typeof presets;
export const presetNames = Object.keys(presets) as Preset[];

/** A screen's period: a preset that moves with the days, or two fixed ends. */
export type PeriodParams = Partial<Period> & { period?: Preset };
