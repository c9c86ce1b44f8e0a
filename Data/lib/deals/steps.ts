import { type Asker, mayUndoMoney } from '../cash/undoing';
import { DAY_MS, dayOf } from '../days';
import type { ProblemCode } from '../problemTypes';
import { unpaidReturns } from './amounts';
import type {
  Deal,
  DealReturn,
  DealStatus,
  DealStep,
  Signature,
} from './schema';

const transitions = {
  reserve: { from: ['draft'], to: 'reserved' },
  pay: { from: ['reserved'], to: 'paid' },
  issue: { from: ['paid'], to: 'issued' },
  refund: { from: ['paid', 'issued'], to: 'refunded' },
} satisfies Record<string, { from: DealStatus[]; to: DealStatus }>;

type Transition = keyof typeof transitions;
export type DealAction = Transition | 'stepBack' | 'payOut' | 'archive';

/** Whether the deal's status leads on by this step. */
export const allows = (deal: Deal, action: Transition) =>
  !deal.archived &&
  transitions[action].from.some(status => status === deal.status);

export const lastStep = ({ history }: Deal) =>
  history[history.length - 1] as DealStep;

function whyNoStepBack(deal: Deal, asker: Asker) {
  if (deal.status === 'draft') return 'nothing_to_undo';
  if (deal.status === 'issued' && deal.returns.length > 0)
    return 'deal_has_return';
  const movedMoney = deal.status === 'paid' || deal.status === 'refunded';
  return movedMoney && !mayUndoMoney(asker, lastStep(deal))
    ? 'undo_needs_manager'
    : undefined;
}

/**
 * Why this member cannot take an action now, as far as the deal alone tells.
 * Its parts or the customer's balance may still be in the way.
 */
export function whyNot(
  deal: Deal,
  action: DealAction,
  asker: Asker,
): ProblemCode | undefined {
  if (deal.archived) return 'deal_archived';
  switch (action) {
    case 'stepBack':
      return whyNoStepBack(deal, asker);
    case 'payOut':
      return unpaidReturns(deal).length > 0 ? undefined : 'nothing_to_pay_out';
    case 'archive':
      return deal.status === 'draft' ? undefined : 'deal_not_draft';
    default:
      if (!allows(deal, action)) return 'deal_step_not_allowed';
      return deal.lines.length > 0 ? undefined : 'deal_empty';
  }
}

/** The values that the codes of `whyNot` are worded with. */
export const refusalParams = (deal: Deal) => ({
  deal: deal.number,
  document: deal.returns[0]?.documentNumber,
});

/** Why this member cannot undo a return's payout, if they cannot. */
export function whyPayoutStays(
  deal: Deal,
  { payout }: DealReturn,
  asker: Asker,
) {
  if (!payout) return 'nothing_to_undo';
  if (deal.status === 'refunded') return 'return_deal_refunded';
  return mayUndoMoney(asker, payout) ? undefined : 'undo_needs_manager';
}

/** Lines and prices are frozen once a deal is paid. */
export const isEditable = ({ status, archived }: Deal) =>
  !archived && (status === 'draft' || status === 'reserved');

/** A walk-in buyer can still be named later, to leave a refund on their balance. */
export const canChooseCustomer = (deal: Deal) =>
  isEditable(deal) || (!deal.archived && deal.customerId === null);

export const hasReceipt = ({ status }: Deal) =>
  status === 'paid' || status === 'issued';

/** Whether the deal keeps its unreturned parts from every other deal. */
export const holdsParts = ({ status }: Deal) =>
  status !== 'draft' && status !== 'refunded';

export const isOverdue = ({ status, reservedUntil }: Deal, now: Date) =>
  status === 'reserved' &&
  reservedUntil !== null &&
  new Date(reservedUntil) < now;

/** The deal's status and history after an action. */
export function advance(
  deal: Deal,
  action: Transition,
  step: Omit<DealStep, 'status'>,
): Pick<Deal, 'status' | 'history'> {
  const status = transitions[action].to;
  return { status, history: [...deal.history, { status, ...step }] };
}

export type TimelineStep = DealStep & { undone?: Signature };

/** Every step in the order it was taken, undone ones too. */
export function timelineOf({ history, undoneSteps }: Deal): TimelineStep[] {
  const timeline: TimelineStep[] = [...history];
  for (const step of [...undoneSteps].sort((a, b) => a.position - b.position)) {
    timeline.splice(step.position, 0, step);
  }
  return timeline;
}

/** The deal's status and history without its last step. */
export function retreat(
  deal: Deal,
  undone: Signature,
): Pick<Deal, 'status' | 'history' | 'undoneSteps'> {
  const step = lastStep(deal);
  const position = timelineOf(deal).indexOf(step);
  const history = deal.history.slice(0, -1);
  return {
    status: lastStep({ ...deal, history }).status,
    history,
    undoneSteps: [...deal.undoneSteps, { ...step, undone, position }],
  };
}

const RESERVE_DAYS = 3;

export const defaultDeadline = (now: string) =>
  new Date(Date.parse(now) + RESERVE_DAYS * DAY_MS).toISOString();

const MINUTE_MS = 60_000;

/** The last minute of one of the company's days. */
export function deadlineOn(day: string, timeZone: string): string {
  // A day ends last at UTC−12, and zones are whole quarters of an hour apart.
  let at = Date.parse(day) + 1.5 * DAY_MS - MINUTE_MS;
  while (dayOf(new Date(at), timeZone) > day) at -= 15 * MINUTE_MS;
  return new Date(at).toISOString();
}
