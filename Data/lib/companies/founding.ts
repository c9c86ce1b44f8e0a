import { createDealsGroup } from '../chats/dealsGroup';
import { newId } from '../records/record';
import type { Storage } from '../records/Storage';
import { Work } from '../records/Work';
import { sections } from '../rights';
import { blankWarehouse } from '../warehouses/schema';
import { serverActor } from './membership';
import { blankCompanyDetails, type Company } from './schema';

type Details = Pick<Company, 'id' | 'name' | 'timeZone' | 'currency'> &
  Partial<Company> & { warehouse?: string; desk?: string };

/** Makes a company with a warehouse, a cash desk and its deals group. */
export function foundCompany(
  storage: Storage,
  { warehouse = 'Main warehouse', desk = 'Main desk', ...details }: Details,
  now: Date,
) {
  const draft = {
    ...blankCompanyDetails,
    enabledSections: sections,
    ...details,
  };
  const work = new Work(storage, serverActor(draft), now);
  const company = work.create('company', draft);
  createDealsGroup(work);
  return {
    work,
    company,
    warehouse: work.create('warehouse', {
      ...blankWarehouse,
      id: newId(),
      name: warehouse,
    }),
    desk: work.create('desk', { id: newId(), name: desk, archived: false }),
  };
}
