import Sheet from '@app/components/page/Sheet';
import SheetBody from '@app/components/page/SheetBody';
import { useAnswer } from '@app/hooks/useAsk';
import type { Routes } from '@app/routes';

import Calendar from '../components/Calendar';

export default function DayPickerScreen({
  title,
  day,
  min,
  max,
}: Routes['DayPicker']) {
  const answer = useAnswer('DayPicker');
  return (
    <Sheet title={title}>
      <SheetBody>
        <Calendar from={day} min={min} max={max} onPick={answer} />
      </SheetBody>
    </Sheet>
  );
}
