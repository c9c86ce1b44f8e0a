import type { CashEntry, CashMethod } from '@unbolt/data/cash/schema';
import type { FileLanguage } from '@unbolt/data/route';

const en = {
  methods: {
    cash: 'Cash',
    bank: 'Bank account',
    acquiring: 'Card',
  } satisfies Record<CashMethod, string>,
  sources: {
    manual: 'Manual entry',
    payment: 'Payment',
    refund: 'Refund',
    return_payout: 'Return payout',
    top_up: 'Top-up',
    withdrawal: 'Withdrawal',
  } satisfies Record<CashEntry['source'], string>,
  reversal: 'reversal',
  cashBook: 'Cash book',
  time: 'Time',
  operation: 'Operation',
  income: 'Income',
  expense: 'Expense',
  method: 'Method',
  desk: 'Desk',
  deal: 'Deal',
  customer: 'Customer',
  author: 'Author',
  note: 'Note',
  totals: 'Totals',
  period: 'Period',
  currency: 'Currency',
  balance: 'Balance',
  opening: 'Opening',
  closing: 'Closing',
};

const ru: typeof en = {
  methods: { cash: 'Наличные', bank: 'Расчётный счёт', acquiring: 'Карта' },
  sources: {
    manual: 'Ручная запись',
    payment: 'Оплата',
    refund: 'Возврат денег',
    return_payout: 'Выплата по возврату',
    top_up: 'Пополнение баланса',
    withdrawal: 'Выдача с баланса',
  },
  reversal: 'сторно',
  cashBook: 'Кассовая книга',
  time: 'Время',
  operation: 'Операция',
  income: 'Приход',
  expense: 'Расход',
  method: 'Способ',
  desk: 'Касса',
  deal: 'Сделка',
  customer: 'Клиент',
  author: 'Автор',
  note: 'Примечание',
  totals: 'Итоги',
  period: 'Период',
  currency: 'Валюта',
  balance: 'Сальдо',
  opening: 'На начало',
  closing: 'На конец',
};

export const cashWords: Record<FileLanguage, typeof en> = { en, ru };
