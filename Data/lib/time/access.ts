import type { Membership } from '../companies/schema';
import { can } from '../rights';
import type { TimeMark } from './schema';

/** The one user whose marks a member sees, unless they see everybody's. */
export const onlyMarksOf = (member: Membership) =>
  can(member, 'time.manage') ? undefined : member.userId;

export const maySeeMark = ({ userId }: TimeMark, member: Membership) =>
  (onlyMarksOf(member) ?? userId) === userId;
