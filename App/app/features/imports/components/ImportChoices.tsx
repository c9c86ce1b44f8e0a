import { useTranslation } from 'react-i18next';

import { mdiUnfoldMoreHorizontal } from '@mdi/js';

import { columnsOf, nameIn } from '@unbolt/data/imports/columns';
import { withField } from '@unbolt/data/imports/layout';
import {
  type Choices,
  importSubjects,
  type Layout,
} from '@unbolt/data/imports/schema';
import { encodings } from '@unbolt/data/imports/table';
import type { FileLanguage } from '@unbolt/data/route';

import Badge from '@app/components/Badge';
import ChoiceField from '@app/components/form/ChoiceField';
import Group from '@app/components/Group';
import Icon from '@app/components/Icon';
import {
  optionsOf,
  useChoiceMenu,
} from '@app/components/prompts/useChoiceMenu';
import Row from '@app/components/Row';
import { useWarehouses } from '@app/features/warehouses/hooks/useWarehouses';

import PublishChoice from './PublishChoice';

interface Props {
  layout: Layout;
  choices: Choices;
  onChange(choices: Choices): void;
}

const SAMPLE_LENGTH = 28;

function shortened(sample: string) {
  const letters = Array.from(sample.replace(/\s+/g, ' '));
  return (
    letters.slice(0, SAMPLE_LENGTH).join('') +
    (letters.length > SAMPLE_LENGTH ? '…' : '')
  );
}

/** How the file is read. Every change checks it again. */
export default function ImportChoices({ layout, choices, onChange }: Props) {
  const { t, i18n } = useTranslation();
  const { choose } = useChoiceMenu();
  const warehouses = useWarehouses().options;
  const { subject, columns, sheets } = layout;
  const fields = choices.fields ?? columns.map(({ field }) => field);
  const fieldOptions = Object.entries(columnsOf[subject]).map(
    ([value, { names }]) => ({
      value,
      label: nameIn(i18n.language as FileLanguage, names),
    }),
  );
  // Read in another way, the file has other columns.
  const reread = (patch: Choices) =>
    onChange({ ...choices, fields: undefined, ...patch });
  const match = (index: number, field: string | null) =>
    onChange({ ...choices, subject, fields: withField(fields, index, field) });

  return (
    <>
      {subject === 'items' && (
        <PublishChoice columns={columns} fields={fields} onMatch={match} />
      )}
      <Group caption={t('imports.file')}>
        <ChoiceField
          label={t('imports.subject')}
          options={optionsOf(importSubjects, each =>
            t(`imports.subjects.${each}`),
          )}
          value={choices.subject ?? subject}
          onChange={each => reread({ subject: each })}
        />
        {layout.encoding && (
          <ChoiceField
            label={t('imports.encoding')}
            options={optionsOf(encodings, each =>
              t(`imports.encodings.${each}`),
            )}
            value={choices.encoding ?? layout.encoding}
            onChange={encoding => reread({ encoding })}
          />
        )}
        {sheets.length > 1 && (
          <ChoiceField
            label={t('imports.sheet')}
            options={optionsOf(sheets, String)}
            value={choices.sheet ?? layout.sheet ?? ''}
            onChange={sheet => reread({ sheet, subject: undefined })}
          />
        )}
        {subject === 'items' && (
          <ChoiceField
            label={t('imports.warehouse')}
            options={warehouses}
            value={choices.warehouseId ?? warehouses[0]?.value}
            onChange={warehouseId => onChange({ ...choices, warehouseId })}
          />
        )}
      </Group>
      <Group
        caption={t('imports.columns')}
        footer={t('imports.columnsHint', { row: layout.headerRow })}
      >
        {columns.map(({ header, sample }, index) => {
          const value = fields[index] ?? null;
          return (
            (header || sample) && (
              <Row
                key={index}
                label={header || t('imports.column', { number: index + 1 })}
                detail={shortened(sample)}
                value={
                  fieldOptions.find(option => option.value === value)?.label
                }
                mark={
                  !value && <Badge label={t('imports.unused')} tone="waiting" />
                }
                trailing={<Icon path={mdiUnfoldMoreHorizontal} size={18} />}
                onPress={choose<string | null>({
                  options: [
                    { value: null, label: t('imports.unused') },
                    ...fieldOptions,
                  ],
                  value,
                  onChange: field => match(index, field),
                })}
              />
            )
          );
        })}
      </Group>
    </>
  );
}
