import 'dayjs/locale/ru';

import { useTranslation } from 'react-i18next';

import dayjs from 'dayjs';
import type { i18n as I18n, TFunction } from 'i18next';

import type { Period } from '@unbolt/data/cash/period';
import type { Membership } from '@unbolt/data/companies/schema';
import { dayOf } from '@unbolt/data/days';
import { displayMoney } from '@unbolt/data/money';
import { knownNameOf } from '@unbolt/data/timeZones';

import { useMember } from '@app/data/session/member';

/** Hermes ignores `narrowSymbol`, and may know a sign only as the currency's own country writes it. */
function signOf(currency: string, language: string): string {
  const signs = [language, `ru-${currency.slice(0, 2)}`].map(locale =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      currencyDisplay: 'narrowSymbol',
    })
      .format(0)
      .replace(/0([.,]0+)?|\s/g, ''),
  );
  return signs.find(sign => sign !== currency) ?? currency;
}

function createFormat(
  { timeZone, currency }: Membership,
  language: string,
  t: TFunction,
) {
  const currencySign = signOf(currency, language);
  const clock = new Intl.DateTimeFormat('en-GB', {
    timeZone: knownNameOf(timeZone),
    hour: '2-digit',
    minute: '2-digit',
  });
  const money = (amount: number) =>
    `${displayMoney(amount)}\u00a0${currencySign}`;
  const today = () => dayOf(new Date(), timeZone);
  const time = (at: string) => clock.format(new Date(at));
  const dayAs = (date: string, pattern: string) =>
    dayjs(date).locale(language).format(pattern);
  const day = (date: string) =>
    dayAs(date, dayjs(date).isSame(today(), 'year') ? 'D MMM' : 'D MMM YYYY');

  return {
    currencySign,
    today,
    time,
    day,
    dayAs,
    fullDay: (date: string) => dayAs(date, 'D MMMM YYYY'),
    month: (date: string) =>
      dayAs(date, 'MMMM YYYY').replace(/^./, first => first.toUpperCase()),
    period({ from, to }: Period) {
      if (from === to) return day(from);
      return dayjs(from).isSame(to, 'year')
        ? `${dayAs(from, 'D MMM')} – ${day(to)}`
        : [from, to].map(end => dayAs(end, 'D MMM YYYY')).join(' – ');
    },
    dayOf: (at: string) => day(dayOf(at, timeZone)),
    money,
    signedMoney: (amount: number) => `${amount > 0 ? '+' : ''}${money(amount)}`,
    /** For the round marks of a chart's axis. */
    shortAmount(amount: number) {
      const whole = Math.abs(amount) / 100;
      if (whole < 1e3) return displayMoney(amount);
      const short =
        whole < 1e6
          ? t('common.thousands', { amount: whole / 1e3 })
          : t('common.millions', { amount: whole / 1e6 });
      return amount < 0 ? `−${short}` : short;
    },
    moment(at: string) {
      const date = dayOf(at, timeZone);
      return `${date === today() ? t('common.today') : day(date)} ${time(at)}`;
    },
  };
}

export type Format = ReturnType<typeof createFormat>;

// Intl formatters are slow to make, and every row of a list asks for them.
const formats = new Map<string, Format>();

/** Money and times as the company has them, in the user's language. */
export function formatFor(member: Membership, i18n: I18n): Format {
  const { language } = i18n;
  const key = `${member.timeZone} ${member.currency} ${language}`;
  const format =
    formats.get(key) ??
    createFormat(member, language, i18n.getFixedT(language));
  formats.set(key, format);
  return format;
}

export const useFormat = () => formatFor(useMember(), useTranslation().i18n);
