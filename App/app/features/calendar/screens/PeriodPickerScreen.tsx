import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Group from '@app/components/Group';
import Sheet from '@app/components/page/Sheet';
import SheetBody from '@app/components/page/SheetBody';
import Row from '@app/components/Row';
import { useAnswer } from '@app/hooks/useAsk';
import { useFormat } from '@app/hooks/useFormat';
import type { Routes } from '@app/routes';

import Calendar from '../components/Calendar';

export default function PeriodPickerScreen(start: Routes['PeriodPicker']) {
  const { t } = useTranslation();
  const format = useFormat();
  const answer = useAnswer('PeriodPicker');
  const [{ from, to }, setEnds] = useState({ from: start.from, to: start.to });
  const period = from ? { from, to: to ?? from } : undefined;

  function pick(day: string) {
    if (!from || to) setEnds({ from: day, to: undefined });
    else setEnds(day < from ? { from: day, to: from } : { from, to: day });
  }

  return (
    <Sheet
      title={t('calendar.period')}
      action={{
        label: t('calendar.show'),
        isDisabled: !period,
        onPress: () => period && answer(period),
      }}
    >
      <SheetBody>
        <Group>
          <Row
            label={period ? format.period(period) : t('common.notSet')}
            detail={t(from && !to ? 'calendar.pickLast' : 'calendar.pickFirst')}
          />
        </Group>
        <Calendar {...start} from={from} to={to} onPick={pick} />
      </SheetBody>
    </Sheet>
  );
}
