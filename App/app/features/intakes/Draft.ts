import * as z from 'zod';

import type { IntakeStage } from '@unbolt/data/intakes/schema';
import { blankItemFields } from '@unbolt/data/items/blank';
import { itemFields, itemSchema } from '@unbolt/data/items/schema';
import { newId } from '@unbolt/data/records/record';
import type { SuggestedPart } from '@unbolt/data/suggestions/routes';

import type { Shot } from '@app/device/Shot';

export const stages = [
  'photos',
  'identify',
  'price',
  'shelve',
] as const satisfies IntakeStage[];
export type Stage = (typeof stages)[number];

const describedSchema = z.object(itemFields).pick({
  name: true,
  side: true,
  frontRear: true,
  condition: true,
  oemNumber: true,
  maker: true,
  price: true,
});

/** What intake asks of a card. */
export const partSchema = describedSchema.extend({
  warehouseId: itemFields.warehouseId,
  shelfId: itemFields.shelfId,
  article: itemSchema.shape.article.optional(),
});

/** A part on the bench. It is stored as it is. */
export interface Draft extends z.infer<typeof partSchema> {
  key: string;
  /** Given at the first Save, so that a second makes no second card. */
  itemId?: string;
  stage: Stage;
  shots: Shot[];
  /** The suggestion that it follows. */
  suggested?: SuggestedPart;
}

export const blankDraft = ({
  warehouseId,
  shelfId,
}: Pick<Draft, 'warehouseId' | 'shelfId'>): Draft => ({
  key: newId(),
  stage: 'photos',
  shots: [],
  ...blankItemFields,
  warehouseId,
  shelfId,
});

export const isBegun = ({ shots, name, oemNumber, price, article }: Draft) =>
  Boolean(shots.length || name || oemNumber || price || article);
