import type {
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  RouteOptions,
} from 'fastify';

import { admit } from '@unbolt/data/admit';
import {
  type AccountRouteName,
  api,
  type CommandName,
  type FileRouteName,
  isFileRoute,
  isUpload,
  type ParsedInput,
  type ReadName,
  type RouteName,
  routeNames,
  type UploadName,
} from '@unbolt/data/api';
import type { Outcome } from '@unbolt/data/commands';
import { chooseMembership } from '@unbolt/data/companies/membership';
import type { Membership } from '@unbolt/data/companies/schema';
import { parseOrRefuse, refuse } from '@unbolt/data/Problem';
import { serializeFor } from '@unbolt/data/rights';

import type { Clock } from '../Clock';
import type { Database } from '../database/connect';
import type { Gatekeeper } from '../features/auth/Gatekeeper';
import { type AccountHandlers, bearerToken } from '../features/auth/handlers';
import { admitUpload } from '../features/photos/admitUpload';
import { storePhoto } from '../features/photos/storePhoto';
import type { MediaGrants } from '../media/MediaGrants';
import type { MediaStore } from '../media/MediaStore';
import { files, reads } from '../reads';
import { CompanyData } from '../records/CompanyData';
import { WritePath } from '../write/WritePath';
import { sendJson } from './sendJson';

interface Services {
  database: Database;
  clock: Clock;
  gatekeeper: Gatekeeper;
  accounts: AccountHandlers;
  media: MediaStore;
  grants: MediaGrants;
}

const MAX_HEADER = 200;

function header({ headers }: FastifyRequest, name: string): string | undefined {
  const value = headers[name]?.toString();
  if (value && value.length > MAX_HEADER) {
    refuse('malformed_request', {
      reason: `${name} is longer than ${MAX_HEADER} characters.`,
    });
  }
  return value || undefined;
}

function inputOf({ method, query, body, params }: FastifyRequest): object {
  const sent = method === 'GET' ? query : (body ?? {});
  if (typeof sent !== 'object' || Array.isArray(sent)) {
    refuse('malformed_request', { reason: 'the body must be a JSON object.' });
  }
  return { ...sent, ...(params as object) };
}

const actorOf = (member: Membership, request: FastifyRequest) => ({
  ...member,
  deviceId: header(request, 'x-device-id'),
});

const optionsOf = (name: RouteName): Omit<RouteOptions, 'handler'> => ({
  method: api[name].method,
  url: `/api${api[name].path}`,
  exposeHeadRoute: false,
  onRequest(_request, reply, done) {
    void reply.header('cache-control', 'no-store');
    done();
  },
});

/** Serves each route of the contract. No route is registered any other way. */
export function registerApiRoutes(
  app: FastifyInstance,
  { database, clock, gatekeeper, accounts, media, grants }: Services,
): void {
  const writePath = new WritePath(database, clock);

  const forAccount =
    <Name extends AccountRouteName>(name: Name) =>
    (request: FastifyRequest, reply: FastifyReply) => {
      const input = parseOrRefuse<unknown>(api[name].input, inputOf(request));
      return accounts[name](input as ParsedInput<Name>, request, reply);
    };

  async function memberOf(request: FastifyRequest): Promise<Membership> {
    const { memberships } = await gatekeeper.identify(bearerToken(request));
    return chooseMembership(memberships, header(request, 'x-company-id'));
  }

  const readContext = (member: Membership) => ({
    data: new CompanyData(database.sql, member.companyId),
    member,
    now: clock.now(),
    grants,
  });

  const forMember =
    (
      handle: (member: Membership, request: FastifyRequest) => Promise<Outcome>,
    ) =>
    async (request: FastifyRequest, reply: FastifyReply) => {
      const member = await memberOf(request);
      const { status, body } = await handle(member, request);
      return sendJson(reply, status, serializeFor(member, body));
    };

  const forRead = <Name extends ReadName>(name: Name) =>
    forMember(async (member, request) => {
      const input = admit(member, name, inputOf(request));
      const body = await reads[name](readContext(member), input);
      return { status: 200, body };
    });

  const forFile =
    <Name extends FileRouteName>(name: Name) =>
    async (request: FastifyRequest, reply: FastifyReply) => {
      const member = await memberOf(request);
      const input = admit(member, name, inputOf(request));
      const file = await files[name](readContext(member), input);
      return reply
        .type(api[name].mediaType)
        .header('content-disposition', `attachment; filename="${file.name}"`)
        .send(file.content);
    };

  const forCommand = (name: CommandName) =>
    forMember(async (member, request) => {
      const outcome = await writePath.run(
        actorOf(member, request),
        name,
        inputOf(request),
        header(request, 'idempotency-key'),
      );
      // The author's next request may come before PostgreSQL's notification does.
      if (api[name].access === 'company.manage') {
        gatekeeper.forget(member.companyId);
      }
      return outcome;
    });

  const forUpload = (name: UploadName) =>
    forMember(async (member, request) => {
      const input = admit(member, name, request.params as object);
      const file = (request.body as Buffer | undefined) ?? Buffer.alloc(0);
      const size = await storePhoto(
        media,
        member.companyId,
        input.photoId,
        file,
      );
      return writePath.addPhoto(
        actorOf(member, request),
        name,
        input,
        size,
        header(request, 'idempotency-key'),
      );
    });

  // A scope of their own, in which a body is bytes whatever type it claims.
  void app.register(async uploads => {
    uploads.removeAllContentTypeParsers();
    uploads.addContentTypeParser(
      '*',
      { parseAs: 'buffer' },
      (_request, body, done) => done(null, body),
    );
    for (const name of routeNames.filter(isUpload)) {
      uploads.route({
        ...optionsOf(name),
        bodyLimit: api[name].maxBytes,
        async preParsing(request) {
          const context = readContext(await memberOf(request));
          const bytes = Number(request.headers['content-length']);
          await admitUpload(context, name, request.params as object, bytes);
        },
        handler: forUpload(name),
      });
    }
  });

  for (const name of routeNames.filter(each => !isUpload(each))) {
    const { method, access } = api[name];
    const isForMembers = access !== 'anyone' && access !== 'user';
    app.route({
      ...optionsOf(name),
      handler: !isForMembers
        ? forAccount(name as AccountRouteName)
        : isFileRoute(name)
          ? forFile(name)
          : method === 'GET'
            ? forRead(name as ReadName)
            : forCommand(name as CommandName),
    });
  }
}
