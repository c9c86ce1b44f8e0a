import { sum } from '../money';

const MINOR_UNITS = 100;

/** By largest remainder. The products outgrow a float, hence BigInt. */
function apportion(count: number, weights: readonly number[]): number[] {
  const whole = BigInt(sum(weights));
  const shares = weights.map(weight => {
    const exact = BigInt(count) * BigInt(weight);
    return { count: Number(exact / whole), rest: Number(exact % whole) };
  });
  const left = count - sum(shares.map(share => share.count));
  const byRest = [...shares].sort((a, b) => b.rest - a.rest);
  for (const share of byRest.slice(0, left)) share.count += 1;
  return shares.map(share => share.count);
}

/**
 * Shares a kit's price among its parts in proportion to their own prices, or
 * evenly if none has one. A price without minor units gives lines without them.
 */
export function splitPrice(price: number, partPrices: readonly number[]) {
  const weights = sum(partPrices) > 0 ? partPrices : partPrices.map(() => 1);
  const unit = price % MINOR_UNITS === 0 ? MINOR_UNITS : 1;
  return apportion(price / unit, weights).map(units => units * unit);
}
