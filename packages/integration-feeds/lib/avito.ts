import type { Format } from './Format';
import { brandOf, descriptionOf, titleOf, wholePrice } from './wording';
import { eachBetween, escaped, PROLOG, tag, tagIfAny } from './xml';

/** A feed's own tag of the same name takes the place of one of these. */
const usualTags = {
  Category: 'Запчасти и аксессуары',
  GoodsType: 'Запчасти',
  AdType: 'Товар приобретен на продажу',
  ProductType: 'Для автомобилей',
};

const oneNumber = (numbers: string) =>
  numbers.split(/[,;|\n]|\s\//, 1)[0]?.replace(/\s/g, '');

const images = (urls: string[]) =>
  urls.length > 0
    ? `<Images>${eachBetween('<Image url="', urls, '"/>')}</Images>`
    : '';

export const avito: Format = ({ address, sparePartType, tags }) => {
  const fixedTags = Object.entries({
    Address: address,
    ...usualTags,
    SparePartType: sparePartType,
    ...Object.fromEntries(tags.map(({ name, value }) => [name, value])),
  })
    .map(([name, value]) => tag(name, value))
    .join('');
  return {
    head: `${PROLOG}<Ads formatVersion="3" target="Avito.ru">\n`,
    part: (part, photoUrls) => [
      `<Ad><Id>${escaped(part.article)}</Id>${fixedTags}\
<Title>${escaped(titleOf(part))}</Title>\
<Description>${escaped(descriptionOf(part))}</Description>\
<Price>${wholePrice(part)}</Price>\
<Condition>${part.condition === 'new' ? 'Новое' : 'Б/у'}</Condition>\
${tagIfAny('Brand', brandOf(part))}\
${tagIfAny('OEM', oneNumber(part.oemNumber))}`,
      images(photoUrls),
      '</Ad>\n',
    ],
    foot: '</Ads>\n',
  };
};
