import * as z from 'zod';

import { id } from '../fields';
import { recordOf } from '../records/record';

export const attachmentTypes = ['photo', 'video', 'audio', 'file'] as const;

const fileFields = {
  type: z.enum(attachmentTypes).describe('By its content, not by its name.'),
  name: z.string(),
  mediaType: z.string(),
  bytes: z.int(),
  width: z.int().nullable(),
  height: z.int().nullable(),
  durationS: z.number().nullable(),
  hasThumbnail: z.boolean(),
};

/** A file as a message holds it. Its content never changes, so forwarded copies share it. */
export const attachedFileSchema = z.object({ id, ...fileFields });
export type AttachedFile = z.infer<typeof attachedFileSchema>;

/** An uploaded file, which only its uploader can put into a message. */
export const attachmentSchema = recordOf({ ...fileFields, userId: id });

export const MAX_ATTACHMENTS = 10;
export const MAX_FILE_NAME = 255;
