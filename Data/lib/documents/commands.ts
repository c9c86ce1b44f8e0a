import { refuse, refuseFields } from '../Problem';
import type { CommandsFor } from '../route';
import type { DocumentEffects } from './effects';
import { returnEffects } from './returns';
import type { documentRoutes } from './routes';
import { mayCancel } from './rules';
import type { DocumentType, StockDocument } from './schema';

const effects: Record<DocumentType, DocumentEffects> = {
  return: returnEffects,
};

function requireDraft({ status, number }: StockDocument): void {
  if (status !== 'draft') refuse(`document_${status}`, { document: number });
}

export const documentCommands: CommandsFor<typeof documentRoutes> = {
  async saveDocument(work, { id, baseVersion, type, reason, lines: wanted }) {
    const draft = await work.loadForEdit('document', id, baseVersion);
    if (draft) {
      requireDraft(draft);
      const lines =
        wanted &&
        (await effects[draft.type].describe(work, wanted, draft.lines));
      return work.update('document', draft, { reason, lines });
    }

    if (!type) refuseFields({ field: 'type', code: 'required' });
    return work.create('document', {
      id,
      type,
      status: 'draft',
      lines: await effects[type].describe(work, wanted ?? [], []),
      number: await work.storage.nextNumber('document'),
      reason: reason ?? '',
      toWarehouseId: null,
      authorName: work.actor.name,
      postedAt: null,
      cancelledAt: null,
    });
  },

  async postDocument(work, { id, version }) {
    const draft = await work.load('document', id);
    requireDraft(draft);
    if (version && version !== draft.version) {
      refuse('document_changed', { document: draft.number });
    }
    if (draft.lines.length === 0) refuse('document_empty');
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
