/** Every public page lies under this path. */
export const SHOP_ROOT = '/shop';

export const cataloguePath = (slug: string) => `${SHOP_ROOT}/${slug}`;
export const chatPath = (slug: string) => `${cataloguePath(slug)}/chat`;
export const kitPath = (slug: string, id: string) =>
  `${cataloguePath(slug)}/kits/${id}`;
