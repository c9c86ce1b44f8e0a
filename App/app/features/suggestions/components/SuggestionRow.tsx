import { useTranslation } from 'react-i18next';

import type { Suggestion } from '@unbolt/data/suggestions/suggester';

import Row from '@app/components/Row';
import { partTitle } from '@app/features/items/partTitle';
import { useFormat } from '@app/hooks/useFormat';

interface Props {
  suggestion: Suggestion;
  onPick(suggestion: Suggestion): void;
}

export default function SuggestionRow({ suggestion, onPick }: Props) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { name, part } = suggestion;
  return (
    <Row
      label={part ? partTitle(part, t) : name}
      detail={[part?.oemNumbers[0], part?.isGiven && t('intakes.alreadyGiven')]
        .filter(Boolean)
        .join(' · ')}
      value={part?.askedPrice ? money(part.askedPrice) : undefined}
      isChecked={false}
      onPress={() => onPick(suggestion)}
    />
  );
}
