/** The least and the greatest of some amounts, with zero between them. */
export const extentOf = (amounts: readonly number[]) => ({
  low: Math.min(0, ...amounts),
  high: Math.max(0, ...amounts),
});

const MOST_STEPS = 4;

/** An axis with round marks, top first, that holds the amounts and zero. */
export function axisFor(amounts: readonly number[], leastStep: number) {
  const { low, high } = extentOf(amounts);
  const rough = Math.max((high - low) / MOST_STEPS, leastStep);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find(each => each * power >= rough) ?? 10);
  const bottom = Math.floor(low / step) * step;
  const top = Math.max(Math.ceil(high / step) * step, bottom + step);
  return {
    marks: Array.from(
      { length: (top - bottom) / step + 1 },
      (_, index) => top - index * step,
    ),
    /** From 0 at the top to 1 at the bottom. */
    depthOf: (amount: number) => (top - amount) / (top - bottom),
  };
}
