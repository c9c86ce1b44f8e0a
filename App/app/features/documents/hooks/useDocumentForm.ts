import { useRef } from 'react';

import * as z from 'zod';

import { requireNeededField } from '@unbolt/data/documents/rules';
import {
  documentSchema,
  type DocumentType,
  MAX_DOCUMENT_LINES,
  type StockDocument,
} from '@unbolt/data/documents/schema';
import { changedFields, newId } from '@unbolt/data/records/record';

import { useCommand } from '@app/data/hooks/useCommand';
import { useHeld } from '@app/data/session/held';
import { useForm } from '@app/hooks/useForm';

type Values = Pick<StockDocument, 'lines' | 'reason' | 'toWarehouseId'>;

const blank: Values = { lines: [], reason: '', toWarehouseId: null };

const schema = z.object({
  lines: documentSchema.shape.lines.max(MAX_DOCUMENT_LINES),
  reason: documentSchema.shape.reason,
});

const fieldsOf = ({ lines, reason, toWarehouseId }: Values) => ({
  toWarehouseId,
  lines: lines.map(({ itemId, dealId }) => ({ itemId, dealId })),
  reason,
});

/** Saves a document and posts it. If posting is refused, the form goes on with the draft. */
export function useDocumentForm(
  type: DocumentType,
  draft: StockDocument | undefined,
  onDone: (saved: StockDocument) => void,
) {
  const saving = useCommand('saveDocument');
  const posting = useCommand('postDocument');
  const id = useHeld('id', () => draft?.id ?? newId());
  const start = useHeld('start', () => ({
    values: draft ?? blank,
    version: draft?.version,
  }));
  const seen = useRef(start);
  const isPosting = useRef(true);

  async function save(values: Values) {
    const baseVersion = seen.current.version;
    const changed = changedFields(
      fieldsOf(seen.current.values),
      fieldsOf(values),
    );
    const saved = await saving.run({ id, type, baseVersion, ...changed });
    // Counts this form's saves alone, so that another's edit is never posted unseen.
    const ownEdits = Object.keys(changed).length > 0 ? 1 : 0;
    const version = Math.min(
      saved.version,
      (baseVersion ?? Infinity) + ownEdits,
    );
    seen.current = { values, version };
    return saved;
  }

  const form = useForm<Values>({
    schema,
    initial: draft ?? blank,
    async onSubmit(values) {
      // Asked for here, since a queued document would be refused only much later.
      if (isPosting.current) requireNeededField({ ...values, type });
      const saved = await save(values);
      onDone(
        isPosting.current
          ? await posting.run({ id, version: seen.current.version })
          : saved,
      );
    },
  });

  function finish(andPost: boolean) {
    isPosting.current = andPost;
    return form.submit();
  }

  return {
    ...form,
    submit: () => finish(true),
    saveDraft: () => finish(false),
  };
}
