import * as z from 'zod';

import { id, requiredText } from '../fields';
import { recordOf } from '../records/record';

export const commentText = requiredText(4000);

export const commentSchema = recordOf({
  itemId: id,
  authorId: id,
  authorName: z.string(),
  text: commentText,
});
export type Comment = z.infer<typeof commentSchema>;
