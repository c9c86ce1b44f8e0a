import { admit } from '@unbolt/data/admit';
import {
  type AccountRouteName,
  api,
  isFileRoute,
  isServerCommand,
  type MemberRouteName,
  type ParsedInput,
  type ReadName,
  type Reply,
  type RouteName,
  type SharedCommandName,
} from '@unbolt/data/api';
import type { Account } from '@unbolt/data/auth/schema';
import type { Outcome } from '@unbolt/data/commands';
import { chooseMembership } from '@unbolt/data/companies/membership';
import type { Membership } from '@unbolt/data/companies/schema';
import { parseOrRefuse, refuse } from '@unbolt/data/Problem';
import type { Actor } from '@unbolt/data/records/Work';
import { serializeFor } from '@unbolt/data/rights';
import type {
  Change,
  SocketHello,
  SocketMessage,
} from '@unbolt/data/sync/schema';
import { maySee } from '@unbolt/data/sync/visibility';

import { FakeAccounts } from './FakeAccounts';
import { type FakeCompany, refusalOf } from './FakeCompany';
import { needsFixedReply } from './Reads';
import { type FakeRequest, routeOf } from './routing';

type Replier<Name extends RouteName> = (
  input: ParsedInput<Name>,
) => Reply<Name> | Promise<Reply<Name>>;

type Repliers = { [Name in RouteName]?: Replier<Name> };

const isForAccount = (name: RouteName): name is AccountRouteName =>
  api[name].access === 'anyone' || api[name].access === 'user';

/** The API in memory, with no transport. Its decisions are those of `Data/`. */
export class FakeServer {
  readonly accounts = new FakeAccounts();
  readonly companies = new Map<string, FakeCompany>();
  /** What clients have asked through `handle`, oldest first. */
  readonly requests: { name: RouteName; input: object }[] = [];
  private readonly fixedReplies: Repliers = {};

  constructor(readonly now = () => new Date()) {}

  /**
   * Fixes a route's reply. Rights and input are still checked first, and a
   * function may throw a Problem to refuse.
   */
  reply<Name extends RouteName>(
    name: Name,
    reply: Reply<Name> | Replier<Name>,
  ) {
    const replier = typeof reply === 'function' ? reply : () => reply;
    Object.assign(this.fixedReplies, { [name]: replier });
  }

  async handle(request: FakeRequest): Promise<Outcome> {
    const { headers = {} } = request;
    const token = headers.authorization?.replace(/^Bearer +/i, '') ?? '';
    try {
      const { name, input } = routeOf(request);
      this.requests.push({ name, input });
      if (isForAccount(name)) return await this.forAccount(name, input, token);
      const companyId = headers['x-company-id'];
      const member = this.memberFor({ token, companyId });
      const actor = { ...member, deviceId: headers['x-device-id'] };
      return await this.run(actor, name, input, headers['idempotency-key']);
    } catch (error) {
      return refusalOf(error);
    }
  }

  /** Answers a member who is identified already. */
  async run<Name extends MemberRouteName>(
    actor: Actor,
    name: Name,
    sent: object,
    key?: string,
  ): Promise<Outcome> {
    const input = admit(actor, name, sent);
    const fixed = this.fixedReplies[name];
    const { status, body } = fixed
      ? { status: 200, body: await fixed(input) }
      : await this.decide(actor, name, input as never, key);
    if (isFileRoute(name)) return { status, body };
    return { status, body: JSON.parse(serializeFor(actor, body)) };
  }

  /**
   * Calls back with each frame that the member's socket would get, its position
   * first. Gives the function that stops it. Throws a Problem to refuse.
   */
  subscribe(hello: SocketHello, onFrame: (frame: string) => void): () => void {
    const member = this.memberFor(hello);
    const { storage, listeners } = this.companyOf(member);
    const isSeen = (change: Change) =>
      maySee(member, change, id => storage.find('chat', id));
    const listener = (message: SocketMessage) =>
      onFrame(
        serializeFor(
          member,
          message.type === 'changes'
            ? { ...message, data: message.data.filter(isSeen) }
            : message,
        ),
      );
    listener({ type: 'position', cursor: String(storage.position) });
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  memberFor({ token, companyId }: SocketHello): Membership {
    return chooseMembership(this.accountOf(token).memberships, companyId);
  }

  private decide(
    actor: Actor,
    name: MemberRouteName,
    input: never,
    key?: string,
  ) {
    const company = this.companyOf(actor);
    if (name === 'addItemPhoto' || name === 'addDonorPhoto') {
      return company.addPhoto(actor, name, input);
    }
    if (isServerCommand(name)) needsFixedReply(name);
    return api[name].method === 'GET'
      ? company.read(actor, name as ReadName, input)
      : company.command(actor, name as SharedCommandName, input, key);
  }

  private async forAccount<Name extends AccountRouteName>(
    name: Name,
    sent: object,
    token: string,
  ): Promise<Outcome> {
    const repliers: Repliers = {
      signIn: input => this.accounts.signIn(input),
      refresh: input => this.accounts.refresh(input),
      signOut: input => this.accounts.signOut(input),
      getAccount: () => this.accountOf(token),
      ...this.fixedReplies,
    };
    const reply = repliers[name];
    if (!reply) needsFixedReply(name);
    const input = parseOrRefuse<unknown>(api[name].input, sent);
    return { status: 200, body: await reply(input as ParsedInput<Name>) };
  }

  private accountOf(token: string): Account {
    const user = this.accounts.identify(token);
    const memberships = [...this.companies.values()].flatMap(company =>
      company.members
        .filter(member => member.userId === user.id && !member.removedAt)
        .map(member => company.membershipOf(member)),
    );
    return { user, memberships };
  }

  private companyOf({ companyId }: Membership): FakeCompany {
    return this.companies.get(companyId) ?? refuse('not_a_member');
  }
}
