import type { Membership } from '@unbolt/data/companies/schema';
import { can, type Right } from '@unbolt/data/rights';

import { createRequiredContext } from '@app/hooks/createRequiredContext';

export const [MemberContext, useMember] =
  createRequiredContext<Membership>('Member');

export const useCan = (right: Right) => can(useMember(), right);
