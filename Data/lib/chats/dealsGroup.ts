import type { Deal } from '../deals/schema';
import { newId } from '../records/record';
import type { Work } from '../records/Work';
import { can } from '../rights';
import { blankMessage } from './post';
import { blankChat } from './schema';

const LISTED_PARTS = 20;

/** The company's id as a version 8 UUID, so that a sale neither looks the group up nor waits for it. */
export const dealsGroupId = (companyId: string) =>
  `${companyId.slice(0, 14)}8${companyId.slice(15)}`;

export function createDealsGroup(work: Work): void {
  work.create('chat', {
    ...blankChat,
    id: dealsGroupId(work.actor.companyId),
    kind: 'team',
    circle: 'deals',
    pinned: true,
    activeAt: work.now,
  });
}

/** The warehouse packs by these lines, so they name parts and never amounts or customers. */
export function announceStep(
  work: Work,
  deal: Deal,
  { isBack = false } = {},
): Deal {
  const { actor } = work;
  if (!can(actor, 'chats.work')) return deal;
  const parts = deal.lines
    .slice(0, LISTED_PARTS)
    .map(({ article, name }) => `${article} ${name}`);
  if (deal.lines.length > LISTED_PARTS) parts.push('…');
  work.create('message', {
    ...blankMessage,
    id: newId(),
    chatId: dealsGroupId(actor.companyId),
    authorId: actor.userId,
    authorName: actor.name,
    text: [`#${deal.number}`, ...parts].join('\n'),
    deals: [{ id: deal.id, number: deal.number }],
    dealStep: { status: deal.status, isBack },
  });
  return deal;
}
