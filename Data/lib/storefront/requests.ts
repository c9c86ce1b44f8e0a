import { v5 as idFrom } from 'uuid';

import { findCustomerId } from '../channels/receive';
import { customerCommands } from '../customers/commands';
import { dealCommands } from '../deals/commands';
import { createDraft } from '../deals/drafts';
import { loadParts } from '../deals/parts';
import { carOf } from '../donors/car';
import { refuse } from '../Problem';
import { newId } from '../records/record';
import type { Work } from '../records/Work';
import { requireRight } from '../requireRight';
import { loadKitParts } from './parts';
import {
  type KitRequest,
  type Offer,
  phoneAndEmail,
  type RequestFields,
} from './schema';
import { splitPrice } from './split';

export async function createRequest(
  work: Work,
  { id: offerId, donorId, itemIds, title, price }: Offer,
  request: RequestFields & Pick<KitRequest, 'id' | 'takenByName'>,
): Promise<KitRequest> {
  return work.create('kitRequest', {
    ...request,
    offerId,
    title,
    price,
    car: carOf(await work.load('donor', donorId, 'none')),
    parts: await loadKitParts(work, donorId, itemIds),
    status: 'new',
    dealId: null,
    dealNumber: null,
  });
}

/** A buyer chooses no id, so cannot learn whether some record exists. */
export const requestIdOf = (offerId: string, key: string) =>
  idFrom(`${offerId} ${key}`, idFrom.URL);

/** The offer is locked, so repeats that arrive together still make one request. */
export async function takeBuyersRequest(
  work: Work,
  seen: Pick<Offer, 'id' | 'version'>,
  { id, ...fields }: RequestFields & { id: string },
): Promise<void> {
  const offer = await work.load('kitOffer', seen.id);
  if (await work.exists('kitRequest', { id })) return;
  if (offer.version !== seen.version) refuse('kit_changed');
  // A buyer who reloads the page and fills it in again has a new key.
  const alike = await work.findAll(
    'kitRequest',
    { ...fields, offerId: offer.id, status: 'new' },
    'none',
  );
  if (alike.some(request => request.createdAt > offer.updatedAt)) return;
  await createRequest(work, offer, { id, ...fields, takenByName: null });
}

/** A customer who was archived comes back by ordering again. */
async function customerFor(work: Work, { name, contact }: KitRequest) {
  const known = phoneAndEmail(contact);
  const id = await findCustomerId(work, known);
  return customerCommands.saveCustomer(
    work,
    id ? { id, archived: false } : { id: newId(), name, ...known },
  );
}

export async function acceptRequest(work: Work, id: string) {
  const request = await work.load('kitRequest', id);
  requireRight(work.actor, 'deals.work');
  if (request.status === 'accepted') return request;
  if (request.status === 'declined') refuse('kit_request_declined');

  const items = await loadParts(work, request.parts);
  const prices = splitPrice(
    request.price,
    items.map(item => item.price),
  );
  const draft = await createDraft(work, newId(), {
    customerId: (await customerFor(work, request)).id,
    lines: items.map((item, at) => ({ itemId: item.id, price: prices[at] })),
  });
  await dealCommands.reserveDeal(work, {
    id: draft.id,
    version: draft.version,
  });

  const deal = { dealId: draft.id, dealNumber: draft.number };
  const { title, car } = request;
  work.create('kitOrder', { id: newId(), requestId: id, title, car, ...deal });
  return work.update('kitRequest', request, { status: 'accepted', ...deal });
}
