import type { Invitation, Member } from '@unbolt/data/members/schema';

/** A row of the team's list: somebody who has joined, or is expected to. */
export type Person = Member | Invitation;

export const isInvitation = (person: Person) => 'expiresAt' in person;
