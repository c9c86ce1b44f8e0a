import { useTranslation } from 'react-i18next';

import type { MarkType } from '@unbolt/data/time/schema';

import ParsedField from '@app/components/form/ParsedField';
import type { Binding } from '@app/hooks/useForm';

interface Props extends Binding<string> {
  type: MarkType;
  autoFocus?: boolean;
}

/** A phone's number pad has no colon, so 1830 and 18 will do. */
function parseClockTime(text: string) {
  const [, hours, minutes = '00'] =
    /^(\d\d?)\D?(\d\d)?$/.exec(text.trim()) ?? [];
  return hours ? `${hours.padStart(2, '0')}:${minutes}` : text;
}

export default function ClockField({ type, ...field }: Props) {
  const { t } = useTranslation();
  return (
    <ParsedField
      label={t(`time.timeOf.${type}`)}
      placeholder={t('time.clockPattern')}
      inputMode="numeric"
      parse={parseClockTime}
      format={String}
      {...field}
    />
  );
}
