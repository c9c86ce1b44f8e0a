import { refuse } from '../Problem';
import type { Work } from '../records/Work';
import { can, type Role, roles } from '../rights';
import type { Member } from './schema';

/** The roles that a member may give, change and take away. Only owners manage owners. */
export function rolesManagedBy({ role }: { role: Role }): Role[] {
  if (!can({ role, enabledSections: [] }, 'company.manage')) return [];
  return roles.filter(other => other !== 'owner' || role === 'owner');
}

export const manages = (member: Member | undefined, role: Role) =>
  member?.removedAt === null && rolesManagedBy(member).includes(role);

/**
 * Changes to a team take turns on its rows. The actor is judged as they are
 * once their turn has come, so two owners cannot remove each other.
 */
export async function lockTeam(work: Work) {
  const team = await work.findAll('member', { removedAt: null });
  const actor = team.find(member => member.id === work.actor.id);
  if (!manages(actor, 'manager')) refuse('forbidden');

  function requireManages(role: Role): void {
    if (!manages(actor, role)) refuse('owners_only');
  }
  return {
    team,
    requireManages,
    managedMember(id: string): Member {
      const member = team.find(each => each.id === id) ?? refuse('not_found');
      requireManages(member.role);
      return member;
    },
  };
}

interface MemberChange extends Partial<
  Pick<Member, 'name' | 'role' | 'removedAt'>
> {
  id: string;
  baseVersion?: number;
}

export async function changeMember(
  work: Work,
  { id, baseVersion, ...patch }: MemberChange,
) {
  const { team, requireManages, managedMember } = await lockTeam(work);
  await work.loadForEdit('member', id, baseVersion);
  const changed = work.update('member', managedMember(id), patch);
  requireManages(changed.role);
  const after = team.map(member => (member.id === id ? changed : member));
  if (!after.some(member => manages(member, 'owner'))) refuse('last_owner');

  const given = await work.findAll('invitation', { makerId: changed.userId });
  work.remove(
    'invitation',
    given.filter(({ role }) => !manages(changed, role)),
  );
  return changed;
}
