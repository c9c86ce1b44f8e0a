import { createHmac } from 'node:crypto';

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
  type FileRouteName,
  isFileRoute,
  isServerCommand,
  isUpload,
  type MemberRouteName,
  type ParsedInput,
  type ReadName,
  type RouteName,
  routeNames,
  type ServerCommandName,
  type SharedCommandName,
} from '@unbolt/data/api';
import type { Outcome } from '@unbolt/data/commands';
import { chooseMembership } from '@unbolt/data/companies/membership';
import type { Membership } from '@unbolt/data/companies/schema';
import { parseOrRefuse, refuse } from '@unbolt/data/Problem';
import type { Actor } from '@unbolt/data/records/Work';
import { serializeFor } from '@unbolt/data/rights';
import type { Route } from '@unbolt/data/route';

import { serverCommands } from '../commands';
import { bearerToken } from '../features/auth/handlers';
import { handlers } from '../handlers';
import { files, reads } from '../reads';
import { CompanyData } from '../records/CompanyData';
import type { ReadContext } from '../records/Reads';
import type { Services } from '../Services';
import { boundedBody, leaveBodiesUnread } from './boundedBody';
import { sendJson } from './sendJson';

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

function inputOf(
  { method, query, body, params }: FastifyRequest,
  isInQuery = method === 'GET',
): object {
  const sent = isInQuery ? query : (body ?? {});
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
  config: { answersOnlyJson: !isFileRoute(name) },
  onRequest(_request, reply, done) {
    void reply.header('cache-control', 'no-store');
    done();
  },
});

/** Serves each route of the contract. No route is registered any other way. */
export function registerApiRoutes(
  app: FastifyInstance,
  services: Services,
): void {
  const { database, clock, gatekeeper, writePath, media, grants, publicUrl } =
    services;

  const forAccount =
    <Name extends AccountRouteName>(name: Name) =>
    (request: FastifyRequest, reply: FastifyReply) => {
      const sent = inputOf(request, request.method === 'GET' || isUpload(name));
      const input = parseOrRefuse<unknown>(api[name].input, sent);
      return handlers[name](
        { ...services, request, reply },
        input as ParsedInput<Name>,
      );
    };

  async function memberOf(request: FastifyRequest): Promise<Membership> {
    const { memberships } = await gatekeeper.identify(bearerToken(request));
    return chooseMembership(memberships, header(request, 'x-company-id'));
  }

  const readContext = (member: Membership): ReadContext => ({
    data: new CompanyData(database.sql, member.companyId),
    member,
    now: clock.now(),
    media,
    grants,
    secretKey: services.secretKey,
    publicUrl,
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

  const forWrite = (
    name: MemberRouteName,
    write: (
      actor: Actor,
      request: FastifyRequest,
      key?: string,
    ) => Promise<Outcome>,
  ) =>
    forMember(async (member, request) => {
      const key = header(request, 'idempotency-key');
      const outcome = await write(actorOf(member, request), request, key);
      // The author's next request may come before PostgreSQL's notification does.
      if (api[name].access === 'company.manage') {
        gatekeeper.forget(member.companyId);
      }
      return outcome;
    });

  const forCommand = (name: SharedCommandName) =>
    forWrite(name, (actor, request, key) =>
      writePath.run(actor, name, inputOf(request), key),
    );

  const forServerCommand = <Name extends ServerCommandName>(name: Name) =>
    forWrite(name, async (actor, request, key) => {
      const { maxBytes = 0 }: Route = api[name];
      const input = admit(actor, name, inputOf(request, isUpload(name)));
      const declaredBytes = Number(request.headers['content-length'] ?? 0);
      const read = () =>
        declaredBytes > maxBytes
          ? refuse('too_large')
          : boundedBody(request.raw, maxBytes);
      const context = {
        ...readContext(actor),
        services,
        file: { declaredBytes, read },
      };
      const write = await serverCommands[name](context, input);
      // It may hold a password, which a plain hash would leave open to guessing.
      const sealed = createHmac('sha256', services.secretKey)
        .update(JSON.stringify(input))
        .digest('base64');
      return writePath.commit(actor, { name, input: sealed, key }, write);
    });

  function handlerOf(name: RouteName) {
    const { method, access } = api[name];
    if (access === 'anyone' || access === 'user')
      return forAccount(name as AccountRouteName);
    if (isFileRoute(name)) return forFile(name);
    if (isServerCommand(name)) return forServerCommand(name);
    return method === 'GET'
      ? forRead(name as ReadName)
      : forCommand(name as SharedCommandName);
  }

  const serve = (scope: FastifyInstance, names: RouteName[]) =>
    names.forEach(name =>
      scope.route({ ...optionsOf(name), handler: handlerOf(name) }),
    );

  serve(
    app,
    routeNames.filter(name => !isUpload(name)),
  );
  void app.register(async uploads => {
    leaveBodiesUnread(uploads);
    serve(uploads, routeNames.filter(isUpload));
  });
}
