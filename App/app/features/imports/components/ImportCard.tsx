import type { Import } from '@unbolt/data/imports/schema';
import { canCheck } from '@unbolt/data/imports/state';

import ButtonRow from '@app/components/ButtonRow';
import FailureBanner from '@app/components/FailureBanner';
import Columns from '@app/components/page/Columns';
import Page from '@app/components/page/Page';
import { useIsNew } from '@app/hooks/doubleTap';

import { useImportSteps } from '../hooks/useImportSteps';
import ImportChoices from './ImportChoices';
import ImportFigures from './ImportFigures';
import ImportNotes from './ImportNotes';
import ImportState from './ImportState';

export default function ImportCard({ record }: { record: Import }) {
  const { failure, actions, check } = useImportSteps(record);
  const { layout, tally, status, startedAt } = record;
  // Stop takes the place of Start, under the same finger.
  const isHeld = useIsNew(record.round);
  const isReading = status === 'checking' || status === 'running';
  const notes = !isReading && <ImportNotes record={record} />;

  return (
    <Page title={record.fileName}>
      <FailureBanner failure={failure} />
      <Columns>
        <>
          <ImportState record={record} />
          {layout && (isReading || tally.rows > 0) && (
            <ImportFigures
              tally={tally}
              layout={layout}
              isPreview={!startedAt}
            />
          )}
          <ButtonRow actions={actions} isHeld={isHeld} />
          {!startedAt && notes}
        </>
        <>
          {startedAt && notes}
          {layout && canCheck(record) && (
            <ImportChoices
              layout={layout}
              choices={record.choices}
              onChange={check}
            />
          )}
        </>
      </Columns>
    </Page>
  );
}
