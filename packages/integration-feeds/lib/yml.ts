import { ARTICLE_SLOT } from '@unbolt/data/feeds/schema';
import { formatMoney } from '@unbolt/data/money';

import type { Format } from './Format';
import { brandOf, descriptionOf, titleOf } from './wording';
import { eachBetween, escaped, PROLOG, tag, tagIfAny } from './xml';

export const yml: Format = ({ exportGroup, partUrl }, seller, now) => {
  const [site = seller.url] = /^https?:\/\/[^/?#]+/.exec(partUrl) ?? [];
  const pageOf = (article: string) =>
    partUrl.replaceAll(ARTICLE_SLOT, encodeURIComponent(article)) || seller.url;
  const currency = escaped(seller.currency);
  return {
    head:
      `${PROLOG}<yml_catalog date="${now.toISOString().slice(0, 19)}+00:00"><shop>` +
      tag('name', seller.name) +
      tag('company', seller.legalName || seller.name) +
      tagIfAny('url', site) +
      `<currencies><currency id="${currency}" rate="1"/></currencies>` +
      `<categories><category id="1">${escaped(exportGroup || 'Запчасти')}</category></categories>` +
      '<offers>\n',
    part: (part, photoUrls) => [
      `<offer id="${escaped(part.article)}" available="true">\
<name>${escaped(titleOf(part))}</name>\
<price>${formatMoney(part.price)}</price>\
<currencyId>${currency}</currencyId><categoryId>1</categoryId>\
${tagIfAny('url', pageOf(part.article))}`,
      eachBetween('<picture>', photoUrls, '</picture>'),
      `${tagIfAny('vendor', brandOf(part))}\
${tagIfAny('vendorCode', part.oemNumber)}\
<description>${escaped(descriptionOf(part))}</description></offer>\n`,
    ],
    foot: '</offers></shop></yml_catalog>\n',
  };
};
