import type { FastifyReply, FastifyRequest } from 'fastify';

import type { AccountRouteName, ParsedInput, Reply } from '@unbolt/data/api';

import type { Services } from '../Services';

export interface Exchange extends Services {
  request: FastifyRequest;
  reply: FastifyReply;
}

/** A handler for each of these routes that needs no membership. Only its input is checked before it. */
export type HandlersFor<Routes> = {
  [Name in keyof Routes & AccountRouteName]: (
    exchange: Exchange,
    input: ParsedInput<Name>,
  ) => Promise<Reply<Name>>;
};
