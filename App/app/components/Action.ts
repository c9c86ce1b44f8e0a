import type { GestureResponderEvent } from 'react-native';

import type { Tone } from '@app/theme';

/** Something that a user can do: a button, an icon in the bar or a line of a menu. */
export interface Action {
  label: string;
  icon?: string;
  /** In a menu: the colour that it stands for. */
  tone?: Tone;
  onPress(event: GestureResponderEvent): unknown;
  isPrimary?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** In a menu of choices: the current one. */
  isChecked?: boolean;
}

/** Lets a list say `canEdit && { … }`. */
export type Actions = readonly (Action | false | null | undefined)[];

export const offered = (actions: Actions = []) =>
  actions.filter((action): action is Action => Boolean(action));
