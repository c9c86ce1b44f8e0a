import { receiveMessage } from '@unbolt/data/channels/receive';
import { sum } from '@unbolt/data/money';
import { newId } from '@unbolt/data/records/record';
import { takeBuyersRequest } from '@unbolt/data/storefront/requests';
import type { Offer } from '@unbolt/data/storefront/schema';
import { saveSite } from '@unbolt/server/features/storefront/commands';

import type { DemoYard } from './DemoYard';

// prettier-ignore
const kits = [
  ['Front end', 'Bolts straight on. Light scuffs on the bumper; every mount is whole.', ['Headlight', 'Bumper', 'Hood', 'Fender', 'Radiator grille', 'Fog light']],
  ['Engine swap kit', 'Run and filmed before removal. 30 days of warranty from the day you collect it.', ['Engine', 'Gearbox', 'Alternator', 'Starter', 'Engine control unit', 'Engine mount']],
  ['Doors and mirrors', 'Original paint, with glass and trim.', ['Door', 'Door mirror', 'Window regulator']],
  ['Suspension and brakes', 'No leaks and no play. Checked on the lift.', ['Shock absorber', 'Control arm', 'Wheel hub', 'Brake caliper']],
  ['Cooling and air conditioning', 'Pressure-tested. The compressor is sealed with its oil.', ['Radiator', 'Cooling fan', 'A/C compressor', 'Heater blower']],
] as const;

// prettier-ignore
const requests = [
  ['acceptKitRequest', 'Denis Frolov', '+7 924 555-03-41', 'I can collect on Saturday.'],
  ['declineKitRequest', 'Artur', '+7 902 555-07-19', 'Half the price, cash today?'],
  ['acceptKitRequest', 'Ussuri Motors', 'parts@ussuri-motors.example', 'Please send an invoice.'],
  [undefined, 'Elena Sokolova', '+7 914 555-08-26', 'Can you ship it to Khabarovsk?'],
  [undefined, 'Roman', '8 908 555-02-77', ''],
] as const;

const ROUND_PRICE = 50_000;

async function makeOffers(yard: DemoYard): Promise<Offer[]> {
  const donors = await yard.data
    .from('donors')
    .select('id')
    .orderBy('createdAt', 'desc')
    .execute();
  const offers = [];
  for (const [index, { id: donorId }] of donors.entries()) {
    const [title, description, names] = kits[index % kits.length] ?? kits[0];
    const stock = await yard.data
      .from('items')
      .select(['id', 'name', 'price'])
      .where(where =>
        where.and({ donorId, status: 'in_stock', deleted: false }),
      )
      .orderBy('articleOrder')
      .execute();
    const parts = names.flatMap(name =>
      stock.filter(part => part.name === name),
    );
    if (parts.length < 2) continue;
    const discounted = sum(parts.map(part => part.price)) * 0.85;
    offers.push(
      await yard.run('sales', 'saveKitOffer', {
        id: newId(),
        ...{ donorId, title, description },
        itemIds: parts.map(part => part.id),
        price: Math.ceil(discounted / ROUND_PRICE) * ROUND_PRICE,
        showsCar: index % 3 === 0,
      }),
    );
  }
  return offers;
}

function planRequests(yard: DemoYard, offers: Offer[]): void {
  requests.forEach(([answer, name, contact, comment], index) => {
    const offer = offers[index];
    if (!offer) return;
    // Within minutes of the offers, before a sale of the day can take a part.
    yard.plan(1, 1 + (index + 1) / 100, async () => {
      const id = newId();
      await yard.writePath.transactFor(offer.companyId, work =>
        takeBuyersRequest(work, offer, { id, name, contact, comment }),
      );
      if (answer) await yard.run('sales', answer, { id });
    });
  });
}

const buyerWrites = (yard: DemoYard, text: string) =>
  yard.writePath.transactFor(yard.data.companyId, work =>
    receiveMessage(
      work,
      {
        kind: 'customer',
        channelId: null,
        externalId: 'demo buyer',
        contact: { name: 'Timur' },
      },
      { externalId: newId(), text },
    ),
  );

export function planStorefront(yard: DemoYard): void {
  yard.plan(1, 1.005, async () => {
    await yard.writePath.transact(
      yard.staff.manager,
      saveSite({ hasCatalogue: true, hasChat: true }),
    );
    planRequests(yard, await makeOffers(yard));
  });
  yard.plan(0, 0.7, async () => {
    const { chat } = await buyerWrites(
      yard,
      'Hello! Does the engine swap kit come with its wiring?',
    );
    yard.plan(0, 0.71, () =>
      yard.run('sales', 'sendMessage', {
        chatId: chat.id,
        id: newId(),
        text: 'Hello! Yes, the engine loom is uncut. Which car is it for?',
      }),
    );
    yard.plan(0, 0.73, () =>
      buyerWrites(yard, 'A 2009 Forester. Can I see it today?'),
    );
  });
}
