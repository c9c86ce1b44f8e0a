import { Problem, refuse } from '@unbolt/data/Problem';
import {
  requestIdOf,
  takeBuyersRequest,
} from '@unbolt/data/storefront/requests';
import type { shopRoutes } from '@unbolt/data/storefront/shopRoutes';

import type { HandlersFor } from '../../http/Handlers';
import { limitSending } from '../../http/visitorLimit';
import {
  findKitOnSale,
  offersOnSale,
  publicCardOf,
  publicKitOf,
} from './catalogue';
import { assembleKits } from './offers';
import { enterShop } from './shops';

const requestPace = {
  of: 'kit requests',
  minutes: 60,
  perVisitor: 10,
  perCompany: 300,
};

export const shopHandlers: HandlersFor<typeof shopRoutes> = {
  getShop: async (exchange, { slug }) => (await enterShop(exchange, slug)).shop,

  async listShopKits(exchange, { slug, q, limit, cursor }) {
    const { data } = await enterShop(exchange, slug, 'hasCatalogue');
    const onSale = offersOnSale(data, q);
    const offers = await (cursor ? onSale.where('id', '<=', cursor) : onSale)
      .orderBy('id', 'desc')
      .limit(limit + 1)
      .execute();
    const kits = await assembleKits(data, offers.slice(0, limit));
    return {
      data: kits.map(publicCardOf),
      nextCursor: offers[limit]?.id ?? null,
    };
  },

  async getShopKit(exchange, { slug, id }) {
    const { data } = await enterShop(exchange, slug, 'hasCatalogue');
    return publicKitOf((await findKitOnSale(data, id)) ?? refuse('not_found'));
  },

  async requestShopKit(exchange, { slug, id, version, key, ...fields }) {
    const { data } = await enterShop(exchange, slug, 'hasCatalogue');
    const request = { ...fields, id: requestIdOf(id, key) };
    // A retry succeeds even after its own order has taken the kit off sale.
    const [sent] = await data.getMany('kitRequest', [request.id]);
    if (sent) return {};
    if (!(await findKitOnSale(data, id))) refuse('kit_gone');
    await limitSending(exchange, data.companyId, requestPace);
    try {
      await exchange.writePath.transactFor(data.companyId, work =>
        takeBuyersRequest(work, { id, version }, request),
      );
    } catch (error) {
      // A part left this very moment. The refusal for staff would name its deal.
      const isGone =
        error instanceof Problem && error.document.code !== 'kit_changed';
      throw isGone ? new Problem('kit_gone') : error;
    }
    return {};
  },
};
