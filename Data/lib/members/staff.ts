import { loginOf, type User } from '../auth/schema';
import { refuse } from '../Problem';
import { newId } from '../records/record';
import type { Work } from '../records/Work';
import type { Member } from './schema';

/** Somebody who was removed comes back as the same member. */
export async function joinCompany(
  work: Work,
  login: string,
  person: Pick<Member, 'userId' | 'role' | 'name'>,
): Promise<Member> {
  const standing = { ...person, removedAt: null };
  const [known] = await work.findAll('member', { userId: person.userId });
  if (!known) return work.create('member', { id: newId(), ...standing });
  if (!known.removedAt) refuse('already_a_member', { login });
  return work.update('member', known, standing);
}

/** Uses the invitation up. Of two who race for it, the second finds it gone. */
export async function acceptInvitation(work: Work, id: string, user: User) {
  const [invitation] = await work.findAll('invitation', { id });
  if (!invitation) refuse('link_spent');
  work.remove('invitation', [invitation]);
  const person = { userId: user.id, name: user.name, role: invitation.role };
  return joinCompany(work, loginOf(user), person);
}

/** Each of these users once. All must be members now. */
export async function loadColleagues(work: Work, userIds: readonly string[]) {
  const match = { userId: userIds, removedAt: null };
  const found = await work.findAll('member', match, 'none');
  return found.length === new Set(userIds).size ? found : refuse('not_found');
}
