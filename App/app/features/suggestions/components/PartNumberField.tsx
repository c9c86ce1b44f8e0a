import { useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiChevronDown, mdiChevronUp, mdiTextRecognition } from '@mdi/js';

import {
  modelNumbers,
  numbersLike,
} from '@unbolt/data/suggestions/modelNumbers';
import type { SuggestedPart } from '@unbolt/data/suggestions/routes';
import type { Named } from '@unbolt/data/suggestions/suggestedParts';

import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import IconButton from '@app/components/IconButton';
import Row from '@app/components/Row';
import { partTitle } from '@app/features/items/partTitle';
import { useAsk } from '@app/hooks/useAsk';
import type { Binding } from '@app/hooks/useForm';

import { useRecognition } from '../hooks/useRecognition';

interface Props extends Binding<string> {
  /** What the donor's model is known to give. */
  parts: readonly SuggestedPart[];
  part: Named;
}

const MAX_SHOWN = 6;

/** The OEM number: typed, picked from the same model's, or read off the label. */
export default function PartNumberField({
  parts,
  part: { name, side, frontRear },
  ...field
}: Props) {
  const { t } = useTranslation();
  const ask = useAsk();
  const [dropdown, setDropdown] = useState<'all' | 'alike'>();
  const known = useMemo(
    () => modelNumbers(parts, { name, side, frontRear }),
    [parts, name, side, frontRear],
  );
  const recognition = useRecognition(known);

  function pick(number: string) {
    Keyboard.dismiss();
    setDropdown(undefined);
    field.onChange(number);
  }

  async function recognize() {
    const [shot] = (await ask('Camera', { limit: 1 })) ?? [];
    const best = shot && (await recognition.read(shot.uri));
    if (best) pick(best);
  }

  const choices = dropdown
    ? numbersLike(known, dropdown === 'alike' ? field.value : '')
        .slice(0, MAX_SHOWN)
        .map(({ number }) => number)
    : recognition.numbers.filter(number => number !== field.value);

  function describe(number: string) {
    const part = known.find(each => each.number === number)?.part;
    return part ? partTitle(part, t) : t('items.alsoOnLabel');
  }

  return (
    <Group>
      <TextField
        label={t('items.fields.oemNumber')}
        isCode
        {...field}
        onChange={text => {
          setDropdown('alike');
          field.onChange(text);
        }}
        trailing={
          known.length > 0 && (
            <View style={styles.toggle}>
              <IconButton
                icon={dropdown ? mdiChevronUp : mdiChevronDown}
                label={t(dropdown ? 'items.hideNumbers' : 'items.modelNumbers')}
                onPress={() => setDropdown(dropdown ? undefined : 'all')}
              />
            </View>
          )
        }
      />
      {choices.map(number => (
        <Row
          key={number}
          label={number}
          detail={describe(number)}
          isChecked={number === field.value}
          onPress={() => pick(number)}
        />
      ))}
      <Row
        label={t('items.recognize')}
        detail={
          recognition.state === 'idle'
            ? undefined
            : t(`items.recognition.${recognition.state}`)
        }
        icon={mdiTextRecognition}
        ink="accent"
        isDisabled={recognition.state === 'reading'}
        onPress={recognize}
      />
    </Group>
  );
}

const styles = StyleSheet.create({
  // Reaches up beside the label, so that the field is no taller than its neighbours.
  toggle: { marginTop: -18, marginRight: -12 },
});
