import type { Format } from './Format';
import { descriptionOf, titleOf, wholePrice } from './wording';
import { PROLOG, tag } from './xml';

const conditions = {
  used: 'Б/у',
  new: 'Новая',
  contract: 'Контрактная',
  defective: 'Б/у',
};

/** Drom maps a seller's tags once, so empty ones are written too. */
export const drom: Format = () => ({
  head: `${PROLOG}<parts>\n`,
  part: (part, photoUrls) =>
    '<part>' +
    tag('id', part.article) +
    tag('title', titleOf(part)) +
    tag('price', wholePrice(part)) +
    tag('condition', conditions[part.condition]) +
    tag('state', 'В наличии') +
    tag('partname', part.name) +
    tag('leftRight', part.side) +
    tag('frontRear', part.frontRear) +
    tag('color', part.color) +
    tag('marking', part.marking) +
    tag('manufacturer', part.maker) +
    tag('manufactureNumber', part.oemNumber) +
    tag('analogsNumbers', part.crossNumbers.join(', ')) +
    `<photoUrls>${photoUrls.map(url => `<photoUrl>${url}</photoUrl>`).join('')}</photoUrls>` +
    tag('description', descriptionOf(part)) +
    '</part>\n',
  foot: '</parts>\n',
});
