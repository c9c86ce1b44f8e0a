import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import Figures from '@app/components/Figures';
import { useRead } from '@app/data/hooks/useRead';
import { useFormat } from '@app/hooks/useFormat';

const DAY_CHECK_MS = 60_000;

export default function TodayFigures() {
  const { t } = useTranslation();
  const format = useFormat();
  const { data, retry } = useRead('getToday', {});

  // A counter's screen stays open overnight.
  const checkDay = useEffectEvent(
    () => data && data.day !== format.today() && retry(),
  );
  useEffect(() => {
    const timer = setInterval(() => checkDay(), DAY_CHECK_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <Figures
      figures={[
        { label: t('home.revenue'), value: data && format.money(data.revenue) },
        { label: t('home.deals'), value: data?.deals },
        { label: t('home.newItems'), value: data?.newItems },
      ]}
    />
  );
}
