import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { partKey } from '@unbolt/data/suggestions/suggestedParts';

import Chips from '@app/components/Chips';
import ChoiceField from '@app/components/form/ChoiceField';
import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import { useIsWide } from '@app/components/page/exit';
import { useItemOptions } from '@app/features/items/hooks/useItemOptions';
import PartNumberField from '@app/features/suggestions/components/PartNumberField';
import SuggestionRow from '@app/features/suggestions/components/SuggestionRow';

import type { DonorParts } from '../hooks/useDonorParts';
import type { PartForm } from '../hooks/usePartForm';

const MAX_SUGGESTIONS = 5;

interface Props {
  form: PartForm;
  donor: DonorParts;
}

export default function IdentifyStage({ form, donor }: Props) {
  const { t } = useTranslation();
  const options = useItemOptions();
  const isWide = useIsWide();
  const { values } = form;
  const { suggest } = donor;
  const [typed, setTyped] = useState<string>();

  // A desk has the checklist in view, and needs no copy of it here.
  const isChoosing = values.name ? values.name === typed : !isWide;
  const wanted = useDeferredValue(values.name);
  const suggestions = useMemo(
    () => (isChoosing ? suggest(wanted, MAX_SUGGESTIONS) : []),
    [isChoosing, suggest, wanted],
  );

  const positions = (['frontRear', 'side'] as const).flatMap(field =>
    options[field].map(({ label, value }) => ({
      label,
      isChecked: values[field] === value,
      onPress: () =>
        form.reposition({ [field]: values[field] === value ? null : value }),
    })),
  );

  return (
    <>
      <Group caption={isWide ? t('intakes.stages.identify') : undefined}>
        <TextField
          label={t('items.fields.name')}
          placeholder={t('intakes.nameHint')}
          {...form.field('name')}
          onChange={name => {
            setTyped(name);
            form.change({ name });
          }}
          onSubmitEditing={() => setTyped(undefined)}
        />
        {suggestions.map(suggestion => (
          <SuggestionRow
            key={suggestion.part ? partKey(suggestion.part) : suggestion.name}
            suggestion={suggestion}
            onPick={() => {
              setTyped(undefined);
              form.pick(suggestion);
            }}
          />
        ))}
      </Group>
      <Chips chips={positions} />
      <Group>
        <PartNumberField
          {...form.field('oemNumber')}
          parts={donor.suggested}
          part={values}
        />
        <TextField label={t('items.fields.maker')} {...form.field('maker')} />
        <ChoiceField
          label={t('items.fields.condition')}
          options={options.condition}
          {...form.field('condition')}
        />
      </Group>
    </>
  );
}
