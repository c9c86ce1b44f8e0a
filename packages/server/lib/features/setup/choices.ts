import { getCountry, getTimezone } from 'countries-and-timezones';
import countryToCurrency from 'country-to-currency';

import type { SetupChoices } from '@unbolt/data/setup/schema';
import { isTimeZone } from '@unbolt/data/timeZones';

const currencyOf: Record<string, string> = countryToCurrency;

/** The zone's place in the user's language, and its offset outside summer time. */
function describeZone(timeZone: string, language: string): string {
  const place = new Intl.DateTimeFormat(language, {
    timeZone,
    timeZoneName: 'shortGeneric',
  })
    .formatToParts()
    .find(part => part.type === 'timeZoneName')?.value;
  const offset = getTimezone(timeZone)?.utcOffsetStr;
  return [place, offset && `UTC${offset}`].filter(Boolean).join(' · ');
}

/** The server words these because a phone's JavaScript knows no such names. */
export function setupChoices(
  language: string,
  deviceTimeZone: string,
): SetupChoices {
  const timeZone = isTimeZone(deviceTimeZone) ? deviceTimeZone : 'UTC';
  const [country = ''] = getTimezone(timeZone)?.countries ?? [];
  const currencyNames = new Intl.DisplayNames(language, { type: 'currency' });
  const zones = new Set([
    timeZone,
    ...(getCountry(country)?.timezones ?? []).filter(isTimeZone),
    ...Intl.supportedValuesOf('timeZone'),
  ]);
  return {
    suggested: { timeZone, currency: currencyOf[country] ?? 'USD' },
    timeZones: [...zones].map(value => ({
      value,
      detail: describeZone(value, language),
    })),
    currencies: [...new Set(Object.values(currencyOf))]
      .sort()
      .map(value => ({ value, detail: currencyNames.of(value) ?? '' })),
  };
}
