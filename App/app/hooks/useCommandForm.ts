import { useNavigation } from '@react-navigation/native';

import * as z from 'zod';

import { api, type CommandName, type Input } from '@unbolt/data/api';

import { useCommand } from '@app/data/hooks/useCommand';
import { useHeld } from '@app/data/session/held';

import { outlastDoubleTap } from './doubleTap';
import { useForm } from './useForm';

/**
 * The form of one command, which closes its sheet when that is done. `fixed` is
 * the input that has no field. It is read once, so a retry is the same request.
 */
export function useCommandForm<
  Name extends CommandName,
  Values extends Partial<Input<Name>>,
>(
  name: Name,
  fixed: Omit<Input<Name>, keyof NoInfer<Values>>,
  initial: Values,
) {
  const navigation = useNavigation();
  const command = useCommand(name);
  const kept = useHeld('command', () => fixed);
  const inputOf = (values: Values) => ({ ...kept, ...values }) as Input<Name>;
  return useForm<Values>({
    schema: z.preprocess(inputOf, api[name].input),
    initial,
    async onSubmit(values) {
      await outlastDoubleTap(command.run(inputOf(values)));
      if (navigation.isFocused()) navigation.goBack();
    },
  });
}
