import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Shift, TimeMark } from '@unbolt/data/time/schema';
import { beganShift, endsOf, minutesBetween } from '@unbolt/data/time/shifts';

import { useFormat } from '@app/hooks/useFormat';

export function useTimeWords() {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const { language } = i18n;

  return useMemo(() => {
    /** With its date, if that is not its shift's. */
    function clock({ at, day }: Pick<TimeMark, 'at' | 'day'>) {
      const date = format.dayOf(at);
      const time = format.time(at);
      return date === format.day(day) ? time : `${time} (${date})`;
    }

    function duration(total: number) {
      const [hours, minutes] = [Math.floor(total / 60), total % 60];
      return [
        hours > 0 && t('time.hours', { hours }),
        (minutes > 0 || hours === 0) && t('time.minutes', { minutes }),
      ]
        .filter(Boolean)
        .join(' ');
    }

    return {
      clock,
      day: (day: string) =>
        `${format.dayAs(day, t('time.weekdayPattern'))}, ${format.day(day)}`.replace(
          /^./,
          first => first.toUpperCase(),
        ),
      duration,
      since: ({ at }: TimeMark, now: string) =>
        t('time.since', {
          time: clock({ at, day: format.today() }),
          duration: duration(Math.max(minutesBetween(at, now), 0)),
        }),
      distanceFrom: (name: string, metres: number) =>
        metres < 1000
          ? t('time.metresFrom', { name, amount: metres })
          : t('time.kilometresFrom', {
              name,
              amount: (metres / 1000).toLocaleString(language, {
                maximumFractionDigits: 1,
              }),
            }),
      span({ marks, status }: Shift) {
        const { arrival, leave } = endsOf(marks);
        const end = (type: TimeMark['type'], standing?: TimeMark) => {
          const mark =
            standing ??
            marks.find(each => each.type === type && beganShift(each));
          if (mark) return clock(mark);
          return status === 'open' ? '…' : '?';
        };
        return `${end('in', arrival)} – ${end('out', leave)}`;
      },
      reasons: ({ marks }: Shift) =>
        marks.flatMap(mark => mark.rejectReason ?? []).join(' · '),
    };
  }, [t, format, language]);
}
