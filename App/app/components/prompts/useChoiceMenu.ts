import { useTranslation } from 'react-i18next';

import { mdiMenuDown } from '@mdi/js';

import { type Action, type Actions, offered } from '../Action';
import { usePrompts } from './prompts';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface Choice<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export const optionsOf = <Value>(
  values: readonly Value[],
  labelOf: (value: Value) => string,
): Option<Value>[] => values.map(value => ({ value, label: labelOf(value) }));

export function useChoiceMenu() {
  const { t } = useTranslation();
  const { showMenu } = usePrompts();

  /** An `onPress` that offers the options. */
  const choose =
    <Value>({ options, value, onChange }: Choice<Value>): Action['onPress'] =>
    event =>
      showMenu(
        event,
        options.map(option => ({
          label: option.label,
          isChecked: option.value === value,
          onPress: () => onChange(option.value),
        })),
      );

  /** A chip that filters by one of the options, or by none. */
  function filterChip<Value>(
    label: string,
    choice: Choice<Value | undefined>,
  ): Action {
    const chosen = choice.options.find(option => option.value === choice.value);
    const all = { value: undefined, label: t('common.all') };
    return {
      label: chosen?.label ?? label,
      icon: mdiMenuDown,
      isChecked: choice.value !== undefined,
      onPress: choose({ ...choice, options: [all, ...choice.options] }),
    };
  }

  /** An `onPress` that offers the actions, or takes the only one. With none, there is none. */
  function oneOf(actions: Actions): Action['onPress'] | undefined {
    const [first, second] = offered(actions);
    return second ? event => showMenu(event, actions) : first?.onPress;
  }

  return { choose, filterChip, oneOf };
}
