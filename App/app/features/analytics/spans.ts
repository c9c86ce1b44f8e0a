import type { Reply } from '@unbolt/data/api';
import type { Period } from '@unbolt/data/cash/period';

export type SalesDay = Reply<'getSalesFigures'>['days'][number];
export type SalesSpan = Period & Omit<SalesDay, 'day'>;

const startsSpan = {
  day: () => true,
  week: (day: string) => new Date(day).getUTCDay() === 1,
  month: (day: string) => day.endsWith('-01'),
};

export type Step = keyof typeof startsSpan;
export const steps = Object.keys(startsSpan) as Step[];

/** Adds up consecutive days by week or month. The first and last may be partial. */
export function spansOf(days: readonly SalesDay[], step: Step): SalesSpan[] {
  const spans: SalesSpan[] = [];
  for (const { day, revenue, parts } of days) {
    const last = spans.at(-1);
    if (last && !startsSpan[step](day)) {
      last.to = day;
      last.revenue += revenue;
      last.parts += parts;
    } else {
      spans.push({ from: day, to: day, revenue, parts });
    }
  }
  return spans;
}
