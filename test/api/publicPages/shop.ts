import { newId } from '@unbolt/data/records/record';

import { send } from '../../support/apiClient';
import { yardWithDonor } from '../../support/kits';

/** A yard whose open catalogue has one kit, at 20000. */
export async function newShop(server) {
  const yard = await yardWithDonor(server);
  const { owner } = yard;
  const { slug } = await owner.call('saveSite', { hasCatalogue: true });
  const offer = await owner.create('saveKitOffer', {
    donorId: yard.donor.id,
    title: 'Front end',
    itemIds: yard.parts.map(part => part.id),
    price: 2_000_000,
  });
  const { id } = offer;
  const visit = (name, input) => send(server.url, name, { slug, ...input });
  const request = fields =>
    visit('requestShopKit', {
      id,
      key: newId(),
      version: 1,
      name: 'Denis',
      contact: '8 (924) 555-03-41',
      ...fields,
    });
  return {
    ...yard,
    slug,
    offer,
    visit,
    request,
    edit: fields => owner.call('saveKitOffer', { id, ...fields }),
    titles: async input =>
      (await visit('listShopKits', input)).body.data.map(kit => kit.title),
    async requested(fields) {
      await request(fields);
      return { id: (await owner.all('listKitRequests'))[0].id };
    },
  };
}

export const outcome = ({ status, body }) => `${status} ${body.code ?? 'ok'}`;
