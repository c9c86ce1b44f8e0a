import { NIL } from 'uuid';

import type { Member } from '../members/schema';
import { refuse } from '../Problem';
import type { Company, Membership } from './schema';

type Employer = Pick<
  Company,
  'id' | 'name' | 'timeZone' | 'currency' | 'enabledSections'
>;

export const membershipOf = (
  {
    id: companyId,
    name: companyName,
    timeZone,
    currency,
    enabledSections,
  }: Employer,
  { id, userId, role, name }: Pick<Member, 'id' | 'userId' | 'role' | 'name'>,
): Membership => ({
  id,
  companyId,
  userId,
  role,
  name,
  companyName,
  timeZone,
  currency,
  enabledSections,
});

/** Who a write is by when no member made it. */
export const serverActor = (company: Employer) =>
  membershipOf(company, { id: NIL, userId: NIL, role: 'manager', name: '' });

/** The company that a request is for. A member of one company need not name it. */
export function chooseMembership(
  memberships: readonly Membership[],
  companyId: string | undefined,
): Membership {
  if (!companyId && memberships.length > 1) refuse('company_required');
  const chosen = companyId
    ? memberships.find(member => member.companyId === companyId.toLowerCase())
    : memberships[0];
  return chosen ?? refuse('not_a_member');
}
