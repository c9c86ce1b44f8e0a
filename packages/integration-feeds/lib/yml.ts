import { ARTICLE_SLOT } from '@unbolt/data/feeds/schema';
import { formatMoney } from '@unbolt/data/money';

import type { Format } from './Format';
import { brandOf, descriptionOf, titleOf } from './wording';
import { escaped, PROLOG, tag, tagIfAny } from './xml';

export const yml: Format = ({ exportGroup, partUrl }, seller, now) => {
  const [site = seller.url] = /^https?:\/\/[^/?#]+/.exec(partUrl) ?? [];
  const pageOf = (article: string) =>
    partUrl.replaceAll(ARTICLE_SLOT, encodeURIComponent(article)) || seller.url;
  return {
    head:
      `${PROLOG}<yml_catalog date="${now.toISOString().slice(0, 19)}+00:00"><shop>` +
      tag('name', seller.name) +
      tag('company', seller.legalName || seller.name) +
      tagIfAny('url', site) +
      `<currencies><currency id="${escaped(seller.currency)}" rate="1"/></currencies>` +
      `<categories><category id="1">${escaped(exportGroup || 'Запчасти')}</category></categories>` +
      '<offers>\n',
    part: (part, photoUrls) =>
      `<offer id="${escaped(part.article)}" available="true">` +
      tag('name', titleOf(part)) +
      tag('price', formatMoney(part.price)) +
      tag('currencyId', seller.currency) +
      tag('categoryId', '1') +
      tagIfAny('url', pageOf(part.article)) +
      photoUrls.map(url => `<picture>${url}</picture>`).join('') +
      tagIfAny('vendor', brandOf(part)) +
      tagIfAny('vendorCode', part.oemNumber) +
      tag('description', descriptionOf(part)) +
      '</offer>\n',
    foot: '</offers></shop></yml_catalog>\n',
  };
};
