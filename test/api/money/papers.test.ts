import { extractText } from 'unpdf';
import { afterAll, expect, test } from 'vitest';

import { startRealServer } from '../../support/realServer';
import { openYard } from './yard';

const server = await startRealServer();
afterAll(server.stop);

async function pagesOf(member, name, { id }, language) {
  const { body, headers } = await member.attempt(name, { id, language });
  expect(headers.get('content-type')).toBe('application/pdf');
  const { text } = await extractText(new Uint8Array(body));
  return text.map(page => page.replace(/\s+/g, ' '));
}

const details = {
  legalName: 'ООО «Северный двор»',
  address: 'Владивосток, ул. Снеговая, 12',
  phone: '+7 (423) 255-50-00',
  taxId: '2536000000',
  bankDetails: 'р/с 40702810000000000001, БИК 040500000',
  warrantyText: 'Гарантия — 14 дней на проверку и установку.',
};

test('the receipt and the invoice read back in Russian and in English', async () => {
  const { owner, part, customer, add } = await openYard(server);
  await owner.call('saveCompany', details);
  const clerk = await add('sales', { name: 'Анна Белова' });
  const wiper = await part(150050, { name: 'Щётка стеклоочистителя' });
  const deal = await clerk.sell(
    [wiper, await part(1400000, { name: 'Фара 2AZ-FE 5x114' })],
    await customer('Пётр Йошкин'),
    {
      method: 'acquiring',
    },
  );

  const [receipt, ...more] = await pagesOf(clerk, 'getReceipt', deal, 'ru');
  expect(more).toEqual([]);
  const { bankDetails, ...onBoth } = details;
  for (const text of [
    'Товарный чек № 1 10 марта 2027 г.',
    ...Object.values(onBoth),
    'Пётр Йошкин',
    '1 A100 Щётка стеклоочистителя 1 1500.50',
    '2 A101 Фара 2AZ-FE 5x114 1 14000',
    'Итого: 15500.50 RUB',
    'Карта, 10 марта',
    'Продавец: Анна Белова',
    'Не является фискальным чеком.',
  ]) {
    expect(receipt).toContain(text);
  }

  await clerk.takeBack([wiper]);
  const [invoice] = await pagesOf(clerk, 'getInvoice', deal);
  for (const text of [
    'Invoice #1 10 March 2027',
    bankDetails,
    'стеклоочистителя (returned)',
    'After returns: 14000 RUB',
  ]) {
    expect(invoice).toContain(text);
  }
});

test('long names and many lines run over pages, and none is lost or split', async () => {
  const { owner, part } = await openYard(server);
  await owner.call('saveCompany', {
    warrantyText: `${'Условия гарантии.\t'.repeat(200)}Конец.`,
  });
  const name = 'Кронштейн крепления переднего бампера '.repeat(5).trim();
  const parts = await Promise.all(
    Array.from({ length: 30 }, () => part(999_999_999_999, { name })),
  );

  const pages = await pagesOf(
    owner,
    'getInvoice',
    await owner.draft(parts),
    'ru',
  );

  expect(pages.length).toBeGreaterThan(3);
  pages.forEach((page, index) => {
    expect(page).toContain(`${index + 1} / ${pages.length}`);
    expect(page.includes('Артикул Наименование')).toBe(page.includes(name));
  });
  const whole = pages.join(' ');
  for (const { article } of parts)
    expect(whole).toContain(`${article} ${name} 1 9 999 999 999.99`);
  expect(whole).toContain('Итого: 299 999 999 999.70 RUB');
  expect(whole).toContain('Конец.');
});

test('there is no receipt without a payment, and no invoice without a line', async () => {
  const { owner, part, refusal } = await openYard(server);
  const why = async (name, { id }) => (await refusal(name, { id })).code;
  const deal = await owner.reserve([await part(100)]);

  expect(await why('getReceipt', deal)).toBe('deal_not_paid');
  expect(
    await why(
      'getReceipt',
      await owner.step('refundDeal', await owner.pay(deal)),
    ),
  ).toBe('deal_not_paid');
  expect(await why('getInvoice', await owner.draft([]))).toBe('deal_empty');
});
