import { useState } from 'react';

import { api } from '@unbolt/data/api';
import {
  blankMailbox,
  type Channel,
  type LineFaults,
  type Mailbox,
  whyPasswordIsNeeded,
} from '@unbolt/data/channels/schema';
import { newId } from '@unbolt/data/records/record';

import { useCommand } from '@app/data/hooks/useCommand';
import { useForm } from '@app/hooks/useForm';
import { useRefusal } from '@app/hooks/useRefusal';

type Values = Mailbox & { password: string };

const schema = api.testMailbox.input;

export interface MailboxEdit {
  channelId?: string;
  stored?: Mailbox | null;
  onSaved(channel: Channel): void;
}

export function useMailboxForm({ channelId, stored, onSaved }: MailboxEdit) {
  const save = useCommand('saveMailbox');
  const testing = useCommand('testMailbox');
  const { failure, attempt } = useRefusal();
  const [id] = useState(() => channelId ?? newId());
  const [tested, setTested] = useState<{
    values: Values;
    faults: LineFaults;
  }>();

  function moreFaults(values: Values) {
    const fault = !values.password && whyPasswordIsNeeded(stored, values);
    return fault ? [fault] : [];
  }

  const form = useForm<Values>({
    schema,
    initial: { ...(stored ?? blankMailbox), password: '' },
    moreFaults,
    onSubmit: values => save.run({ id, ...values }).then(onSaved),
  });
  const { values } = form;

  async function test() {
    // With a wrong field this saves nothing, and brings the user to that field.
    if (!schema.safeParse(values).success || moreFaults(values).length > 0) {
      return form.submit();
    }
    setTested(undefined);
    setTested({ values, faults: await testing.run({ channelId, ...values }) });
  }

  return {
    form,
    test: {
      run: () => attempt(test),
      isRunning: testing.isRunning,
      failure,
      faults: tested?.values === values ? tested.faults : undefined,
    },
  };
}
