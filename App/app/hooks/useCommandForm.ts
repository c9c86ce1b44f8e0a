import { useNavigation } from '@react-navigation/native';

import { api, type CommandName, type Input } from '@unbolt/data/api';

import { useCommand } from '@app/data/hooks/useCommand';
import { outlastDoubleTap } from '@app/hooks/doubleTap';
import { useForm } from '@app/hooks/useForm';

/** A form whose values are a command's whole input. It closes its sheet once that is done. */
export function useCommandForm<
  Name extends CommandName,
  Values extends Input<Name> & object,
>(name: Name, initial: Values) {
  const navigation = useNavigation();
  const command = useCommand(name);
  return useForm<Values>({
    schema: api[name].input,
    initial,
    async onSubmit(values) {
      await outlastDoubleTap(command.run(values));
      if (navigation.isFocused()) navigation.goBack();
    },
  });
}
