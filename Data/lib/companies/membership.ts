import { refuse } from '../Problem';
import type { Membership } from './schema';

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
