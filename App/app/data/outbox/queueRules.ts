import type { CommandName, ParsedInput, Reply } from '@unbolt/data/api';
import type { Membership } from '@unbolt/data/companies/schema';
import type { StockDocument } from '@unbolt/data/documents/schema';
import { carOf, carTitle } from '@unbolt/data/donors/car';
import { blankDonor } from '@unbolt/data/donors/schema';
import { blankItemFields, newItemState } from '@unbolt/data/items/blank';
import { placed } from '@unbolt/data/items/state';
import type { Kind, RecordOf } from '@unbolt/data/records/kinds';

import type { Failure } from '../Failure';
import { stocktakeRules } from './stocktakeRules';

export type Find = <K extends Kind>(
  kind: K,
  id: string,
) => Promise<RecordOf<K> | undefined>;

interface Known<Row> {
  /** Absent when the write makes the record. */
  current: Row | undefined;
  member: Membership;
  now: string;
  find: Find;
}

/** How a command waits for a connection. Its input's `id` names the record that it replies with. */
export interface QueueRule<Input, Row> {
  /** A new record before the write. What only the server allots is empty or 0. */
  blank?: Partial<Row>;
  /** The fields that the server is expected to set. */
  patch(
    fields: Omit<Input, 'id' | 'baseVersion'>,
    known: Known<Row>,
  ): Partial<Row> | Promise<Partial<Row>>;
  /** Records that it refers to, which may be waiting to be made as well. */
  needs?(input: Input): (string | null | undefined)[];
  title(record: Row): string;
  /** It holds nothing that was typed, so once refused it gives way to the record's next write. */
  isStep?: boolean;
  /** A refusal that needs no decision: what to send instead, and what to say then. */
  recover?(
    input: Input,
    refusal: Failure,
  ): { input: Input; notice: Failure } | undefined;
}

const documentTitle = ({ number, lines }: StockDocument) =>
  number ? `#${number}` : lines.map(line => line.article).join(', ');

const queueRules = {
  saveItem: {
    blank: {
      ...blankItemFields,
      ...newItemState,
      article: '',
      car: null,
      shelfCode: null,
    },
    async patch({ warehouseId, shelfId, ...fields }, { current, find }) {
      const donor = fields.donorId && (await find('donor', fields.donorId));
      const shelf = shelfId ? await find('shelf', shelfId) : undefined;
      const place = {
        warehouseId:
          warehouseId ?? shelf?.warehouseId ?? current?.warehouseId ?? '',
        shelfId: shelfId ?? null,
        shelfCode: shelf?.code ?? null,
      };
      const isMoved =
        shelfId !== undefined || place.warehouseId !== current?.warehouseId;
      return {
        ...fields,
        ...(fields.donorId !== undefined && {
          car: donor ? carOf(donor) : null,
        }),
        ...(isMoved && (current ? placed(current, place) : place)),
      };
    },
    needs: ({ donorId }) => [donorId],
    title: ({ article, name }) => `${article} ${name}`.trim(),
    recover: ({ article, ...input }, { errors }) =>
      errors?.some(({ field, code }) => field === 'article' && code === 'taken')
        ? { input, notice: { code: 'article_replaced', params: { article } } }
        : undefined,
  },

  saveDonor: {
    blank: blankDonor,
    patch: fields => ({ ...fields, number: fields.number || undefined }),
    title: carTitle,
  },

  saveIntake: {
    blank: {
      stage: 'photos',
      warehouseId: '',
      shelfId: null,
      itemIds: [],
      points: 0,
    },
    async patch(fields, { current, member, find }) {
      if (current || !fields.donorId) return fields;
      const donor = (await find('donor', fields.donorId)) ?? blankDonor;
      return {
        ...fields,
        car: carOf(donor),
        donorNumber: donor.number,
        userId: member.userId,
        userName: member.name,
      };
    },
    needs: ({ donorId }) => [donorId],
    title: ({ car }) => carTitle(car),
  },

  addComment: {
    blank: {},
    patch: (fields, { member }) => ({
      ...fields,
      authorId: member.userId,
      authorName: member.name,
    }),
    needs: ({ itemId }) => [itemId],
    title: ({ text }) => text,
  },

  saveDocument: {
    blank: {
      number: 0,
      status: 'draft',
      lines: [],
      reason: '',
      toWarehouseId: null,
      postedAt: null,
      cancelledAt: null,
    },
    async patch({ lines: wanted, ...fields }, { current, member, find }) {
      const lines = wanted?.map(async ({ itemId, dealId }) => {
        const kept = current?.lines.find(line => line.itemId === itemId);
        if (kept && (!dealId || dealId === kept.dealId)) return kept;
        const item = await find('item', itemId);
        return {
          itemId,
          article: item?.article ?? '',
          name: item?.name ?? '',
          dealId: dealId ?? item?.dealId ?? null,
          dealNumber: item?.dealNumber ?? null,
        };
      });
      return {
        ...fields,
        lines: lines && (await Promise.all(lines)),
        authorName: current?.authorName ?? member.name,
      };
    },
    needs: ({ lines = [] }) => lines.map(line => line.itemId),
    title: documentTitle,
  },

  postDocument: {
    isStep: true,
    patch: (_, { now }) => ({ status: 'posted', postedAt: now }),
    title: documentTitle,
  },

  ...stocktakeRules,
} satisfies {
  [Name in CommandName]?: QueueRule<ParsedInput<Name>, Reply<Name>>;
};

export type QueuedName = keyof typeof queueRules;

/** The other commands need a connection. */
export const canQueue = (name: CommandName): name is QueuedName =>
  name in queueRules;

export const queueRuleOf = (name: QueuedName) =>
  queueRules[name] as QueueRule<object, object>;
