import { useTranslation } from 'react-i18next';

import type { Layout } from '@unbolt/data/imports/schema';

import SwitchField from '@app/components/form/SwitchField';
import Group from '@app/components/Group';

interface Props {
  columns: Layout['columns'];
  fields: (string | null)[];
  onMatch(index: number, field: string): void;
}

/** Bazon and Drom show a part's comment to buyers, but a yard's own sheet may keep secrets in it. */
export default function PublishChoice({ columns, fields, onMatch }: Props) {
  const { t } = useTranslation();
  const isPublished = fields.includes('textBlock');
  const index = fields.indexOf(isPublished ? 'textBlock' : 'comment');
  const column = columns[index]?.header;
  if (!column || (isPublished && fields.includes('comment'))) return null;
  return (
    <Group
      footer={t(isPublished ? 'imports.published' : 'imports.unpublished')}
    >
      <SwitchField
        label={t('imports.publish', { column })}
        value={isPublished}
        onChange={isOn => onMatch(index, isOn ? 'textBlock' : 'comment')}
      />
    </Group>
  );
}
