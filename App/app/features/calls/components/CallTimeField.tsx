import { useTranslation } from 'react-i18next';

import { dayOf, momentAt } from '@unbolt/data/days';

import ChoiceField from '@app/components/form/ChoiceField';
import PickerField from '@app/components/form/PickerField';
import Group from '@app/components/Group';
import { optionsOf } from '@app/components/prompts/useChoiceMenu';
import { useMember } from '@app/data/session/member';
import { useAsk } from '@app/hooks/useAsk';
import type { Binding } from '@app/hooks/useForm';
import { useFormat } from '@app/hooks/useFormat';

const dial = (length: number) =>
  optionsOf(
    Array.from({ length }, (_, mark) => String(mark).padStart(2, '0')),
    String,
  );

export default function CallTimeField({
  value,
  onChange,
  error,
}: Binding<string>) {
  const { t } = useTranslation();
  const { timeZone } = useMember();
  const ask = useAsk();
  const format = useFormat();
  const label = t('calls.fields.at');
  const day = dayOf(value, timeZone);
  const time = format.time(value);
  const [hour = '', minute = ''] = time.split(':');

  const setTime = (chosen: string) => onChange(momentAt(day, chosen, timeZone));
  async function chooseDay() {
    const chosen = await ask('DayPicker', {
      title: label,
      day,
      max: format.today(),
    });
    if (chosen) onChange(momentAt(chosen, time, timeZone));
  }

  return (
    <Group caption={label}>
      <PickerField
        label={t('calls.day')}
        value={format.day(day)}
        error={error}
        onPress={chooseDay}
      />
      <ChoiceField
        label={t('calls.hour')}
        options={dial(24)}
        value={hour}
        onChange={chosen => setTime(`${chosen}:${minute}`)}
      />
      <ChoiceField
        label={t('calls.minute')}
        options={dial(60)}
        value={minute}
        onChange={chosen => setTime(`${hour}:${chosen}`)}
      />
    </Group>
  );
}
