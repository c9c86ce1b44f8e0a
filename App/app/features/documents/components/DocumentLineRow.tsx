import { useTranslation } from 'react-i18next';

import { lineParams } from '@unbolt/data/documents/rules';
import type { DocumentLine } from '@unbolt/data/documents/schema';

import { type Actions, offered } from '@app/components/Action';
import Badge from '@app/components/Badge';
import FieldError from '@app/components/form/FieldError';
import { usePrompts } from '@app/components/prompts/prompts';
import Touchable from '@app/components/Touchable';
import { useFailureText } from '@app/components/useFailureText';
import LineSummary from '@app/features/deals/components/LineSummary';
import { useLinePart } from '@app/features/deals/hooks/useLinePart';

import { type Draft, typeTable } from '../typeTable';

interface Props {
  line: DocumentLine;
  among: DocumentLine[];
  /** Set in a draft, whose lines say what would stop it from being posted. */
  draft: Draft | undefined;
  menu: Actions;
}

export default function DocumentLineRow({ line, among, draft, menu }: Props) {
  const { t } = useTranslation();
  const { showMenu } = usePrompts();
  const word = useFailureText();
  const item = useLinePart(line.itemId, among);
  const code = item && draft && typeTable[draft.type].whyNot(item, line, draft);
  const number = line.dealNumber;

  return (
    <Touchable
      isDisabled={offered(menu).length === 0}
      onPress={event => showMenu(event, menu)}
    >
      <LineSummary
        line={line}
        among={among}
        amount={line.refundAmount}
        badgeFor={() =>
          number !== null && (
            <Badge tone="secondary" label={t('deals.numbered', { number })} />
          )
        }
      />
      <FieldError
        error={item && code && word({ code, params: lineParams(item) })}
      />
    </Touchable>
  );
}
