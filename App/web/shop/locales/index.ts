import { displayMoney } from '@unbolt/data/money';
import type { Shop } from '@unbolt/data/storefront/shopRoutes';

import { en } from './en';
import { ru } from './ru';

export const language =
  navigator.languages
    .map(tag => tag.split('-')[0])
    .find(code => code === 'en' || code === 'ru') ?? 'en';

export const words = { en, ru }[language];

export function wordRefusal(code = '', params: Record<string, unknown> = {}) {
  const refusals: Record<string, string> = words.refusals;
  return (refusals[code] ?? words.unexpected).replace(
    /{{(\w+)}}/g,
    (_, name: string) => String(params[name]),
  );
}

export function money(amount: number, { currency }: Shop): string {
  const sign = new Intl.NumberFormat(language, {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  })
    .formatToParts()
    .find(part => part.type === 'currency');
  return `${displayMoney(amount)}\u00a0${sign?.value ?? currency}`;
}
