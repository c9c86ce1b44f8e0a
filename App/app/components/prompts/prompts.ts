import type { ComponentType } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { createRequiredContext } from '@app/hooks/createRequiredContext';

import type { Action, Actions } from '../Action';

export interface Question {
  title: string;
  text?: string;
  /** The label of the button that says yes. */
  action: string;
  /** The label of the one that says no, where "Cancel" would be unclear. */
  refusal?: string;
  isDestructive?: boolean;
}

export interface OwnMenuProps {
  actions: Action[];
  onClose(): void;
}

/** Draws a menu, and the scrim behind it, in a feature's own way. */
export type OwnMenu = ComponentType<OwnMenuProps>;

export interface Prompts {
  confirm(question: Question): Promise<boolean>;
  /** Opens by the pointer on a desk, and at the foot of a phone. */
  showMenu(event: GestureResponderEvent, actions: Actions, as?: OwnMenu): void;
}

export const [PromptsContext, usePrompts] =
  createRequiredContext<Prompts>('Prompts');
