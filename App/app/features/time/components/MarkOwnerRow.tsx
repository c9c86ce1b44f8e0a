import { useTranslation } from 'react-i18next';

import type { TimeMark } from '@unbolt/data/time/schema';

import Row from '@app/components/Row';

import { useTimeWords } from '../hooks/useTimeWords';

/** Says in a manager's sheet whose mark it is about. */
export default function MarkOwnerRow({ mark }: { mark: TimeMark }) {
  const { t } = useTranslation();
  const words = useTimeWords();
  return (
    <Row
      label={mark.userName}
      detail={words.day(mark.day)}
      value={`${t(`time.types.${mark.type}`)} ${words.clock(mark)}`}
    />
  );
}
