import type { Company } from '@unbolt/data/companies/schema';
import type { Customer } from '@unbolt/data/customers/schema';
import { returnOf, unreturnedLines } from '@unbolt/data/deals/amounts';
import type { Deal } from '@unbolt/data/deals/schema';
import { displayMoney, sum } from '@unbolt/data/money';
import type { FileLanguage } from '@unbolt/data/route';

import { cashWords } from '../cash/words';

export type PaperKind = 'invoice' | 'receipt';

const en = {
  locale: 'en-GB',
  invoice: 'Invoice #',
  receipt: 'Sales receipt #',
  seller: 'Seller',
  buyer: 'Buyer',
  walkIn: 'Walk-in customer',
  taxId: 'Tax ID',
  bankDetails: 'Bank details',
  position: '#',
  article: 'Article',
  part: 'Part',
  quantity: 'Qty',
  price: 'Price',
  total: 'Total',
  returned: 'returned',
  afterReturns: 'After returns',
  payment: 'Payment',
  fromBalance: "Customer's balance",
  refunded: 'Refunded',
  reservedUntil: 'Reserved until',
  warranty: 'Warranty',
  notFiscal: 'This is not a fiscal receipt.',
};

const ru: typeof en = {
  locale: 'ru',
  invoice: 'Счёт на оплату № ',
  receipt: 'Товарный чек № ',
  seller: 'Продавец',
  buyer: 'Покупатель',
  walkIn: 'Розничный покупатель',
  taxId: 'ИНН',
  bankDetails: 'Банковские реквизиты',
  position: '№',
  article: 'Артикул',
  part: 'Наименование',
  quantity: 'Кол-во',
  price: 'Цена',
  total: 'Итого',
  returned: 'возврат',
  afterReturns: 'С учётом возвратов',
  payment: 'Оплата',
  fromBalance: 'Баланс клиента',
  refunded: 'Деньги возвращены',
  reservedUntil: 'Резерв до',
  warranty: 'Гарантия',
  notFiscal: 'Не является фискальным чеком.',
};

interface Sources {
  deal: Deal;
  company: Company;
  customer?: Customer;
}

export interface Passage {
  heading: string;
  body: string;
}

const passage = (
  heading: string,
  ...lines: (string | false | null | undefined)[]
): Passage => ({
  heading,
  body: lines.filter(Boolean).join('\n'),
});

/** All that an invoice or a receipt says, apart from how it is laid out. */
export function paperText(
  kind: PaperKind,
  language: FileLanguage,
  { deal, company, customer }: Sources,
) {
  const words = { en, ru }[language];
  const { currency, timeZone } = company;
  const date = (moment: string) =>
    new Date(moment).toLocaleDateString(words.locale, {
      dateStyle: 'long',
      timeZone,
    });
  const total = (label: string, amount: number) =>
    `${label}: ${displayMoney(amount)} ${currency}`;

  const isReceipt = kind === 'receipt';
  const paid = deal.history.find(step => step.status === 'paid');
  const refunded = deal.history.find(step => step.status === 'refunded');
  const paidWith = paid?.cash
    ? cashWords[language].methods[paid.cash.method]
    : words.fromBalance;
  const signed = isReceipt ? paid : deal.history[0];
  const kept = sum(unreturnedLines(deal).map(line => line.price));

  return {
    language,
    title: `${words[kind]}${deal.number}`,
    date: date(signed?.at ?? deal.createdAt),
    parties: [
      passage(
        words.seller,
        company.legalName || company.name,
        company.taxId && `${words.taxId} ${company.taxId}`,
        company.address,
        company.phone,
      ),
      passage(
        words.buyer,
        customer?.name ?? words.walkIn,
        customer?.phone,
        customer?.email,
      ),
    ],
    head: [
      words.position,
      words.article,
      words.part,
      words.quantity,
      `${words.price}, ${currency}`,
    ],
    rows: deal.lines.map(({ itemId, article, name, price }, index) => [
      String(index + 1),
      article,
      returnOf(deal, itemId) ? `${name} (${words.returned})` : name,
      '1',
      displayMoney(price),
    ]),
    totals: [
      total(words.total, deal.total),
      ...(deal.returns.length > 0 ? [total(words.afterReturns, kept)] : []),
    ],
    notes: [
      passage(words.payment, paid && `${paidWith}, ${date(paid.at)}`),
      passage(words.refunded, refunded && date(refunded.at)),
      passage(
        words.reservedUntil,
        !paid && deal.reservedUntil && date(deal.reservedUntil),
      ),
      passage(words.bankDetails, !isReceipt && company.bankDetails),
      passage(words.warranty, company.warrantyText),
    ].filter(note => note.body),
    signatures: [
      `${words.seller}: ${signed?.byName}`,
      ...(isReceipt ? [words.buyer] : []),
    ],
    footer: isReceipt ? words.notFiscal : '',
  };
}

export type PaperText = ReturnType<typeof paperText>;
