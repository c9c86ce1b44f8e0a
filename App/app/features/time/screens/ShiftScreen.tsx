import { useTranslation } from 'react-i18next';

import { mdiInformationOutline } from '@mdi/js';

import Banner from '@app/components/Banner';
import Figures from '@app/components/Figures';
import Group from '@app/components/Group';
import Columns from '@app/components/page/Columns';
import Page from '@app/components/page/Page';
import PendingPage from '@app/components/page/PendingPage';
import { useRead } from '@app/data/hooks/useRead';
import { useCan } from '@app/data/session/member';

import MarkRow from '../components/MarkRow';
import ReviewButtons from '../components/ReviewButtons';
import { useTimeWords } from '../hooks/useTimeWords';
import { shiftTones } from '../shiftTones';

export default function ShiftScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const words = useTimeWords();
  const isManager = useCan('time.manage');
  const read = useRead('getShift', { id });
  const shift = read.data;
  if (!shift) return <PendingPage read={read} />;

  const { status, minutes } = shift;
  return (
    <Page title={shift.userName}>
      <Columns>
        <>
          <Figures
            figures={[
              { label: t('time.shift'), value: words.day(shift.day) },
              {
                label: t('time.worked'),
                value: minutes > 0 ? words.duration(minutes) : undefined,
              },
            ]}
          />
          {status !== 'open' && status !== 'closed' && (
            <Banner
              tone={shiftTones[status]}
              icon={mdiInformationOutline}
              text={t(`time.explanations.${status}`)}
            />
          )}
          <Group caption={t('time.marks')}>
            {shift.marks.map(mark => (
              <MarkRow key={mark.id} mark={mark} shift={shift} />
            ))}
          </Group>
          {isManager && <ReviewButtons shift={shift} />}
        </>
      </Columns>
    </Page>
  );
}
