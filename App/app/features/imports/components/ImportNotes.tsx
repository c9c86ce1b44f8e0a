import { useTranslation } from 'react-i18next';

import { mdiFileDownloadOutline } from '@mdi/js';

import { noteOutcomes } from '@unbolt/data/imports/notes';
import type { Import } from '@unbolt/data/imports/schema';
import type { FileLanguage } from '@unbolt/data/route';

import Group from '@app/components/Group';
import Pending from '@app/components/Pending';
import Row from '@app/components/Row';
import { useRead } from '@app/data/hooks/useRead';
import { useServerFile } from '@app/hooks/useServerFile';

export default function ImportNotes({ record }: { record: Import }) {
  const { t, i18n } = useTranslation();
  const { id, tally, photosFailed } = record;
  const counts = { ...tally, photo: photosFailed };
  const outcomes = noteOutcomes.filter(outcome => counts[outcome] > 0);
  const language = i18n.language as FileLanguage;
  const read = useRead(
    'listImportNotes',
    outcomes.length > 0 ? { id, language } : null,
  );
  const report = useServerFile('getImportReport');
  if (outcomes.length === 0) return null;
  if (!read.data) return <Pending read={read} />;

  const { notes } = read.data;
  return (
    <>
      {outcomes.map(outcome => {
        const shown = notes.filter(note => note.outcome === outcome);
        const more = counts[outcome] - shown.length;
        return (
          <Group
            key={outcome}
            caption={`${t(`imports.outcomes.${outcome}`)} · ${counts[outcome]}`}
            footer={more > 0 ? t('imports.moreInReport', { more }) : undefined}
          >
            {shown.map(({ row, column, value, text }, index) => (
              <Row
                key={index}
                label={[
                  t('imports.row', { row }),
                  [column, value].filter(Boolean).join(': '),
                ]
                  .filter(Boolean)
                  .join(' · ')}
                detail={text}
              />
            ))}
          </Group>
        );
      })}
      <Group footer={tally.refused > 0 ? t('imports.mendHint') : undefined}>
        <Row
          icon={mdiFileDownloadOutline}
          label={t('imports.saveReport')}
          ink="accent"
          isDisabled={report.isFetching}
          onPress={() =>
            report.fetchAnd('save', { id }, `${t('imports.reportName')}.csv`)
          }
        />
      </Group>
    </>
  );
}
