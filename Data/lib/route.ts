import * as z from 'zod';

import type { Kind } from './records/kinds';
import type { Work } from './records/Work';
import type { Right } from './rights';

interface RouteRules {
  method: 'GET' | 'PUT' | 'POST';
  /** Under `/api`. Each `:name` is a field of the input. */
  path: string;
  summary: string;
  /** `anyone` needs no token and `user` no company. */
  access: 'anyone' | 'user' | Right;
  /** The reply is a record of this kind, or a page of them. */
  kind?: Kind;
  /** Other kinds whose changes can alter the reply. */
  follows?: readonly Kind[];
}

export interface Route extends RouteRules {
  /** Path parameters together with the query of a GET or the body of a write. */
  input: z.ZodObject;
  reply: z.ZodType;
  /** The reply is a file of this type, not JSON. */
  mediaType?: string;
  /** The body is a file of at most this size, and the input is in the path and the query. */
  maxBytes?: number;
  /** A write that needs more than records, so the server has its command. */
  isServerOnly?: true;
}

export function route<
  const Rules extends RouteRules,
  Shape extends z.ZodRawShape,
  Reply extends z.ZodType,
>(definition: Rules & { input: Shape; reply: Reply }) {
  const { input, ...rules }: RouteRules & { input: Shape } = definition;
  return {
    ...rules,
    method: definition.method as Rules['method'],
    access: definition.access as Rules['access'],
    input: z.strictObject(input),
    reply: definition.reply as Reply,
  };
}

export const serverOnly = <Write extends Route>(write: Write) => ({
  ...write,
  isServerOnly: true as const,
});

export const mediaTypes = {
  csv: 'text/csv',
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

const fileLanguage = z.enum(['en', 'ru']).default('en');
export type FileLanguage = z.output<typeof fileLanguage>;

/** A GET that replies with a file, worded in the `language` asked for. */
export function fileRoute<Shape extends z.ZodRawShape>({
  mediaType,
  input,
  ...rules
}: Pick<RouteRules, 'path' | 'summary'> & {
  access: Right;
  mediaType: string;
  input: Shape;
}) {
  const read = route({
    ...rules,
    method: 'GET',
    input: { ...input, language: fileLanguage },
    reply: z.unknown(),
  });
  return { ...read, mediaType };
}

export const pathFields = ({ path }: RouteRules) =>
  Array.from(path.matchAll(/:(\w+)/g), match => match[0].slice(1));

export const MAX_PAGE = 500;

export const paging = {
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE).default(50),
  cursor: z.string().max(2000).optional(),
};

export interface Paging {
  limit: number;
  cursor?: string;
}

export interface Page<Row> {
  data: Row[];
  nextCursor: string | null;
}

export const pageOf = <Row extends z.ZodType>(row: Row) =>
  z.object({ data: z.array(row), nextCursor: z.string().nullable() });

/** A command for each write among these routes. Both servers run the same ones. */
export type CommandsFor<Routes extends Record<string, Route>> = {
  [
    Name in keyof Routes as Routes[Name] extends
      | { method: 'GET' }
      | { mediaType: string }
      | { maxBytes: number }
      | { isServerOnly: true }
      ? never
      : Routes[Name]['access'] extends Right
        ? Name
        : never
  ]: (
    work: Work,
    input: z.output<Routes[Name]['input']>,
  ) => Promise<z.output<Routes[Name]['reply']>>;
};
