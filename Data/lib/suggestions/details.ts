import type { ItemFields } from '../items/schema';
import type { SuggestedPart } from './routes';

type Details = Pick<ItemFields, 'oemNumber' | 'maker' | 'price'>;

const detailsOf = (part: SuggestedPart | undefined): Details => ({
  oemNumber: part?.oemNumbers[0] ?? '',
  maker: part?.maker ?? '',
  price: part?.askedPrice ?? 0,
});

/** A suggestion fills what is empty or came with the previous one, and never what a person entered. */
export function detailsAfter(
  current: Details,
  previous: SuggestedPart | undefined,
  next: SuggestedPart | undefined,
): Details {
  const [brought, offered] = [detailsOf(previous), detailsOf(next)];
  const choose = <Name extends keyof Details>(name: Name) =>
    current[name] && current[name] !== brought[name]
      ? current[name]
      : offered[name];
  return {
    oemNumber: choose('oemNumber'),
    maker: choose('maker'),
    price: choose('price'),
  };
}
