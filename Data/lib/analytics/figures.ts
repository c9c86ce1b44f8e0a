/** A percentage with one decimal; `null`, shown as a dash, when there is no whole. */
export const percentOf = (part: number, whole: number) =>
  whole > 0 ? Math.round((part * 1000) / whole) / 10 : null;

/** The first day of each band of stock age. A card made today is 0 days old. */
export const ageBandStarts = [0, 31, 91, 181, 366] as const;
