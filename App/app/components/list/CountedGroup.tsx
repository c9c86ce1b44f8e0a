import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Group from '../Group';
import Row from '../Row';

interface Props<Line> {
  caption: string;
  footer?: string;
  lines: readonly Line[];
  renderLine(line: Line): ReactElement;
  /** How many show before "Show more". */
  first?: number;
  /** Rows under the lines. */
  children?: ReactNode;
}

const MORE = 100;

/** A counted list that may run to a thousand lines. An empty one shows nothing. */
export default function CountedGroup<Line>({
  caption,
  footer,
  lines,
  renderLine,
  first = 6,
  children,
}: Props<Line>) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(first);
  if (lines.length === 0) return null;
  return (
    <Group caption={`${caption} · ${lines.length}`} footer={footer}>
      {lines.slice(0, shown).map(renderLine)}
      {lines.length > shown && (
        <Row
          label={t('common.showMore')}
          ink="accent"
          onPress={() => setShown(shown + MORE)}
        />
      )}
      {children}
    </Group>
  );
}
