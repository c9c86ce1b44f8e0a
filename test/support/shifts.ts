import { newYard } from './newYard';

export const AT_YARD = { lat: 43.1737, lng: 131.9421, accuracyM: 10 };
export const TWO_KM_OFF = { ...AT_YARD, lat: 43.19167 };

/** A company whose warehouse stands at `AT_YARD`, with a worker. */
export async function placedYard(server, details) {
  const yard = await newYard(server, details);
  const { lat, lng } = AT_YARD;
  await yard.owner.call('saveWarehouse', { id: yard.warehouse.id, lat, lng });
  return {
    ...yard,
    worker: await yard.add('warehouse', { name: 'Viktor Kim' }),
  };
}
