import { refuse } from '../Problem';
import type { Deal, DealStatus, DealStep } from './schema';

const transitions = {
  reserve: { from: ['draft'], to: 'reserved' },
  pay: { from: ['reserved'], to: 'paid' },
  issue: { from: ['paid'], to: 'issued' },
} satisfies Record<string, { from: DealStatus[]; to: DealStatus }>;

export type DealAction = keyof typeof transitions;

export const allows = (deal: Deal, action: DealAction) =>
  !deal.archived &&
  transitions[action].from.some(status => status === deal.status);

/** Lines and prices are frozen once a deal is paid. */
export const isEditable = ({ status }: Deal) =>
  status === 'draft' || status === 'reserved';

/** Whether the deal keeps its parts from every other deal. */
export const holdsParts = ({ status }: Deal) =>
  status !== 'draft' && status !== 'refunded';

export function requireAllowed(
  deal: Deal,
  action: DealAction,
  seenVersion: number,
): void {
  const params = { deal: deal.number };
  if (deal.version !== seenVersion) refuse('deal_changed', params);
  if (!allows(deal, action)) refuse('deal_step_not_allowed', params);
  if (deal.lines.length === 0) refuse('deal_empty');
}

/** The deal's status and timeline after an action. */
export function advance(
  deal: Deal,
  action: DealAction,
  step: Omit<DealStep, 'status'>,
): Pick<Deal, 'status' | 'history'> {
  const status = transitions[action].to;
  return { status, history: [...deal.history, { status, ...step }] };
}

const RESERVE_MS = 3 * 24 * 60 * 60 * 1000;

export const defaultDeadline = (now: string) =>
  new Date(Date.parse(now) + RESERVE_MS).toISOString();
