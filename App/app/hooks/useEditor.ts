import { useSelector } from 'react-redux';

import * as z from 'zod';

import type { CommandName, Input, Reply } from '@unbolt/data/api';
import type { FieldFault } from '@unbolt/data/faults';
import { changedFields, newId } from '@unbolt/data/records/record';

import { useCommand } from '@app/data/hooks/useCommand';
import { useHeld } from '@app/data/session/held';
import { selectUnsent } from '@app/data/syncStatus';

import { useForm } from './useForm';

interface Options<Name extends CommandName, Fields> {
  /** The record's editable fields, from `Data/`. */
  fields: Record<keyof Fields, z.ZodType>;
  /** The record being changed. Without one, the form makes a new one. */
  record: (NoInfer<Fields> & { id: string; version: number }) | undefined;
  /** What the server gives a new record for each field that is not sent. */
  blank: Fields;
  /** Filled in ahead, such as the shelf that the user is looking at. */
  preset?: Partial<NoInfer<Fields>>;
  /** Rules across fields. */
  moreFaults?(values: NoInfer<Fields>): FieldFault[];
  onSaved(saved: Reply<Name>): void;
}

/** The form of a PUT. It sends only the changed fields, with the version that it began from. */
export function useEditor<Name extends CommandName, Fields extends object>(
  name: Name,
  { fields, record, blank, preset, moreFaults, onSaved }: Options<Name, Fields>,
) {
  const save = useCommand(name);
  const refusal = useSelector(selectUnsent).find(
    entry => entry.record.id === record?.id && entry.refusal,
  )?.refusal;
  const start = useHeld('editor', () => ({
    schema: z.object(fields),
    values: record ?? blank,
    refusal,
    identity: { id: record?.id ?? newId(), baseVersion: record?.version },
  }));
  return useForm<Fields>({
    schema: start.schema,
    refusal: start.refusal,
    initial: { ...start.values, ...changedFields(start.values, preset ?? {}) },
    moreFaults,
    onSubmit: values =>
      save
        .run({
          ...changedFields(start.values, values),
          ...start.identity,
        } as Input<Name>)
        .then(onSaved),
  });
}
