import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { detailsAfter } from '@unbolt/data/suggestions/details';
import type { SuggestedPart } from '@unbolt/data/suggestions/routes';
import { type Named, partKey } from '@unbolt/data/suggestions/suggestedParts';
import type { Suggestion } from '@unbolt/data/suggestions/suggester';

import { useForm } from '@app/hooks/useForm';

import { type Draft, partSchema, type Stage } from '../Draft';

interface Options {
  draft: Draft;
  parts: readonly SuggestedPart[];
  onChange(draft: Draft): unknown;
  onSave(draft: Draft): Promise<void>;
}

const laterStageOf: Partial<Record<PropertyKey, Stage>> = {
  price: 'price',
  warehouseId: 'shelve',
  shelfId: 'shelve',
  article: 'shelve',
};

export function usePartForm({ draft, parts, onChange, onSave }: Options) {
  const form = useForm({
    schema: partSchema,
    initial: draft,
    onSubmit: onSave,
  });
  const { values } = form;
  const isSaved = useRef(false);
  const [picks, setPicks] = useState(0);

  const report = useEffectEvent(onChange);
  useEffect(() => void report(values), [values]);

  function precedentOf(named: Named) {
    const key = partKey(named);
    return parts.find(part => partKey(part) === key);
  }

  const follow = (named: Partial<Named>, suggested?: SuggestedPart) =>
    form.change({
      ...named,
      ...detailsAfter(values, values.suggested, suggested),
      suggested,
    });

  return {
    ...form,
    /** The same part off earlier cars of this model. */
    precedent: precedentOf(values),
    picks,
    pick({ name, part }: Suggestion) {
      Keyboard.dismiss();
      setPicks(picks + 1);
      const unplaced = { side: null, frontRear: null };
      const { side, frontRear } =
        part ?? (values.suggested ? unplaced : values);
      follow({ name, side, frontRear }, part);
    },
    /** The right headlight must not keep the number that came with the left. */
    reposition: (position: Partial<Named>) =>
      follow(position, precedentOf({ ...values, ...position })),
    /** A faulty field's stage comes to the front. */
    submit() {
      const field = partSchema.safeParse(values).error?.issues[0]?.path[0];
      if (field) {
        form.change({ stage: laterStageOf[field] ?? 'identify' });
        form.submit();
      } else if (!isSaved.current) {
        // Formik would draw this form again before handing it over.
        isSaved.current = true;
        void onSave(values);
      }
    },
  };
}

export type PartForm = ReturnType<typeof usePartForm>;
