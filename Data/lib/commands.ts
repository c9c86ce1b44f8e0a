import type { ParsedInput, Reply, SharedCommandName } from './api';
import { callCommands } from './calls/commands';
import { cashCommands } from './cash/commands';
import { channelCommands } from './channels/commands';
import { chatCommands } from './chats/commands';
import { commentCommands } from './comments/commands';
import { companyCommands } from './companies/commands';
import { customerCommands } from './customers/commands';
import { dealCommands } from './deals/commands';
import { deliveryCommands } from './deliveries/commands';
import { documentCommands } from './documents/commands';
import { donorCommands } from './donors/commands';
import { feedCommands } from './feeds/commands';
import { importCommands } from './imports/commands';
import { inboxCommands } from './inbox/commands';
import { intakeCommands } from './intakes/commands';
import { itemCommands } from './items/commands';
import { labelCommands } from './labels/commands';
import { memberCommands } from './members/commands';
import { notificationCommands } from './notifications/commands';
import { photoCommands } from './photos/commands';
import { Problem } from './Problem';
import type { Work } from './records/Work';
import { stocktakeCommands } from './stocktakes/commands';
import { storefrontCommands } from './storefront/commands';
import { taskCommands } from './tasks/commands';
import { timeCommands } from './time/commands';
import { warehouseCommands } from './warehouses/commands';

const commands: {
  [Name in SharedCommandName]: (
    work: Work,
    input: ParsedInput<Name>,
  ) => Promise<Reply<Name>>;
} = {
  ...callCommands,
  ...cashCommands,
  ...channelCommands,
  ...chatCommands,
  ...commentCommands,
  ...companyCommands,
  ...customerCommands,
  ...dealCommands,
  ...deliveryCommands,
  ...documentCommands,
  ...donorCommands,
  ...feedCommands,
  ...importCommands,
  ...inboxCommands,
  ...intakeCommands,
  ...itemCommands,
  ...labelCommands,
  ...memberCommands,
  ...photoCommands,
  ...stocktakeCommands,
  ...storefrontCommands,
  ...taskCommands,
  ...timeCommands,
  ...notificationCommands,
  ...warehouseCommands,
};

/** What is stored under a write's idempotency key, and sent again on a repeat. */
export interface Outcome {
  status: number;
  body: unknown;
}

export const outcomeOf = ({ document }: Problem): Outcome => ({
  status: document.status,
  body: document,
});

/** Throws a Problem when it refuses; the server must then keep none of the work. */
export const perform = <Name extends SharedCommandName>(
  work: Work,
  name: Name,
  input: ParsedInput<Name>,
): Promise<Reply<Name>> => commands[name](work, input);

export const outcomeOfWork = (work: Work, reply: unknown): Outcome =>
  work.isStale
    ? outcomeOf(new Problem('updated_elsewhere', { record: reply }))
    : { status: 200, body: reply };
