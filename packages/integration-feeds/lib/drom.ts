import type { Format } from './Format';
import { descriptionOf, titleOf, wholePrice } from './wording';
import { eachBetween, escaped, PROLOG } from './xml';

const conditions = {
  used: 'Б/у',
  new: 'Новая',
  contract: 'Контрактная',
  defective: 'Б/у',
};

/** Drom maps a seller's tags once, so empty ones are written too. */
export const drom: Format = () => ({
  head: `${PROLOG}<parts>\n`,
  part: (part, photoUrls) => [
    `<part><id>${escaped(part.article)}</id>\
<title>${escaped(titleOf(part))}</title>\
<price>${wholePrice(part)}</price>\
<condition>${conditions[part.condition]}</condition>\
<state>В наличии</state>\
<partname>${escaped(part.name)}</partname>\
<leftRight>${part.side ?? ''}</leftRight>\
<frontRear>${part.frontRear ?? ''}</frontRear>\
<color>${escaped(part.donor?.color ?? '')}</color>\
<marking>${escaped(part.marking)}</marking>\
<manufacturer>${escaped(part.maker)}</manufacturer>\
<manufactureNumber>${escaped(part.oemNumber)}</manufactureNumber>\
<analogsNumbers>${escaped(part.crossNumbers.join(', '))}</analogsNumbers>\
<photoUrls>`,
    eachBetween('<photoUrl>', photoUrls, '</photoUrl>'),
    `</photoUrls>\
<description>${escaped(descriptionOf(part))}</description></part>\n`,
  ],
  foot: '</parts>\n',
});
