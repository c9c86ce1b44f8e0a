import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Group from '@app/components/Group';
import Row from '@app/components/Row';

interface Props<Entry> {
  caption: string;
  entries: readonly Entry[];
  renderRow(entry: Entry): ReactElement;
}

const FIRST_ROWS = 5;
const MORE_ROWS = 50;

/** The head of a list that is all at hand, and more of it on request. */
export default function ShortGroup<Entry>({
  caption,
  entries,
  renderRow,
}: Props<Entry>) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_ROWS);
  return (
    <Group caption={`${caption} · ${entries.length}`}>
      {entries.slice(0, shown).map(renderRow)}
      {entries.length > shown && (
        <Row
          label={t('common.showMore')}
          ink="accent"
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </Group>
  );
}
