import { useTranslation } from 'react-i18next';

import type { IntakeSummary } from '@unbolt/data/intakes/routes';

import ButtonRow from '@app/components/ButtonRow';
import Group from '@app/components/Group';
import Columns from '@app/components/page/Columns';
import Page from '@app/components/page/Page';
import Row from '@app/components/Row';
import { useFormat } from '@app/hooks/useFormat';

import { useDonorParts } from '../hooks/useDonorParts';
import { useIntakeBar } from '../hooks/useIntakeBar';
import IntakeBadge from './IntakeBadge';
import Progress from './Progress';

export default function FinishedIntake({ intake }: { intake: IntakeSummary }) {
  const { t } = useTranslation();
  const { moment } = useFormat();
  const { print, openDonor, finishOrResume, ...titles } = useIntakeBar(intake);
  const donor = useDonorParts(intake);

  return (
    <Page {...titles} menu={[openDonor]}>
      <Columns>
        <>
          <Group>
            <Row
              label={t('intakes.title')}
              trailing={<IntakeBadge intake={intake} />}
            />
            <Row label={t('intakes.begun')} value={moment(intake.createdAt)} />
            <Row label={t('intakes.begunBy')} value={intake.userName} />
          </Group>
          <ButtonRow
            actions={[{ ...print, isPrimary: true }, finishOrResume]}
          />
        </>
        <Progress donor={donor} first={20} />
      </Columns>
    </Page>
  );
}
