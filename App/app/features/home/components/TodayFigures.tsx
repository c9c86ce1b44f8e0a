import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays, firstMomentOf } from '@unbolt/data/days';

import Figures from '@app/components/Figures';
import { useRead } from '@app/data/hooks/useRead';
import { useMember } from '@app/data/session/member';
import { useDrillDown } from '@app/features/analytics/hooks/useDrillDown';
import { useToday } from '@app/features/calendar/hooks/useToday';
import { useFormat } from '@app/hooks/useFormat';

const RETRY_MS = 60_000;

export default function TodayFigures() {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = useMember();
  const { toDeals, toStock } = useDrillDown();
  const today = useToday();
  const { data, retry } = useRead('getToday', {});
  const day = data?.day ?? today;
  // A counter's screen stays open overnight, and a phone may wake with no signal.
  const isPast = day < today;

  const askAgain = useEffectEvent(retry);
  useEffect(() => {
    if (!isPast) return undefined;
    askAgain();
    const timer = setInterval(() => askAgain(), RETRY_MS);
    return () => clearInterval(timer);
  }, [isPast]);

  return (
    <Figures
      figures={[
        {
          label: isPast
            ? t('analytics.revenueOn', { day: format.day(day) })
            : t('home.revenue'),
          value: data && format.money(data.revenue),
          onPress: toDeals({ from: day, to: day }),
        },
        {
          label: t('home.deals'),
          value: data?.deals,
          onPress: toDeals({ issuedOn: day }),
        },
        {
          label: t('home.newItems'),
          value: data?.newItems,
          onPress: toStock({
            addedFrom: firstMomentOf(day, timeZone),
            addedBefore: firstMomentOf(addDays(day, 1), timeZone),
          }),
        },
      ].map(figure => ({ ...figure, ink: isPast ? 'secondary' : 'text' }))}
    />
  );
}
