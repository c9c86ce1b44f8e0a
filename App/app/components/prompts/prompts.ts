import type { GestureResponderEvent } from 'react-native';

import { createRequiredContext } from '@app/hooks/createRequiredContext';

import type { Actions } from '../Action';

export interface Question {
  title: string;
  text?: string;
  /** The label of the button that says yes. */
  action: string;
  /** The label of the one that says no, where "Cancel" would be unclear. */
  refusal?: string;
  isDestructive?: boolean;
}

export interface Prompts {
  confirm(question: Question): Promise<boolean>;
  /** Opens by the pointer on a desk, and at the foot of a phone. */
  showMenu(event: GestureResponderEvent, actions: Actions): void;
}

export const [PromptsContext, usePrompts] =
  createRequiredContext<Prompts>('Prompts');
