import { refuse, refuseFields } from '../Problem';
import { requireRight } from '../requireRight';
import type { CommandsFor } from '../route';
import type { DocumentEffects } from './effects';
import { returnEffects } from './returns';
import type { documentRoutes } from './routes';
import { documentRights, mayCancel, requireNeededField } from './rules';
import type { DocumentType, StockDocument } from './schema';
import { transferEffects, writeOffEffects } from './stockMoves';

const effects: Record<DocumentType, DocumentEffects> = {
  write_off: writeOffEffects,
  transfer: transferEffects,
  return: returnEffects,
};

function requireDraft({ status, number }: StockDocument): void {
  if (status !== 'draft') refuse(`document_${status}`, { document: number });
}

export const documentCommands: CommandsFor<typeof documentRoutes> = {
  async saveDocument(work, { id, baseVersion, lines: wanted, ...fields }) {
    const draft = await work.loadForEdit('document', id, baseVersion);
    const { type = draft?.type, reason, toWarehouseId } = fields;
    if (!type) refuseFields({ field: 'type', code: 'required' });
    if (draft && type !== draft.type) {
      refuseFields({ field: 'type', code: 'read_only' });
    }
    requireRight(work.actor, documentRights[type]);
    if (toWarehouseId) {
      await work.load('warehouse', toWarehouseId, 'none');
      if (type !== 'transfer') {
        refuseFields({ field: 'toWarehouseId', code: 'invalid' });
      }
    }

    if (draft) {
      requireDraft(draft);
      const lines =
        wanted && (await effects[type].describe(work, wanted, draft.lines));
      return work.update('document', draft, { reason, toWarehouseId, lines });
    }
    return work.create('document', {
      id,
      type,
      status: 'draft',
      lines: await effects[type].describe(work, wanted ?? [], []),
      number: await work.storage.nextNumber('document'),
      reason: reason ?? '',
      toWarehouseId: toWarehouseId ?? null,
      authorName: work.actor.name,
      postedAt: null,
      cancelledAt: null,
    });
  },

  async postDocument(work, { id, version }) {
    const draft = await work.load('document', id);
    requireRight(work.actor, documentRights[draft.type]);
    requireDraft(draft);
    if (version && version !== draft.version) {
      refuse('document_changed', { document: draft.number });
    }
    if (draft.lines.length === 0) refuse('document_empty');
    requireNeededField(draft);
    const lines = await effects[draft.type].post(work, draft);
    return work.update('document', draft, {
      status: 'posted',
      lines,
      postedAt: work.now,
    });
  },

  async cancelDocument(work, { id }) {
    const document = await work.load('document', id);
    const { type, status, number } = document;
    if (status === 'cancelled')
      refuse('document_cancelled', { document: number });
    if (!mayCancel(document, work.actor)) refuse('forbidden');
    if (status === 'posted') await effects[type].cancel(work, document);
    return work.update('document', document, {
      status: 'cancelled',
      cancelledAt: work.now,
    });
  },
};
