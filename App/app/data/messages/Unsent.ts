import type { AttachedFile } from '@unbolt/data/attachments/schema';
import type { Message } from '@unbolt/data/chats/schema';

import type { Failure } from '../Failure';

/** What shows of a file, wherever it is. */
export type FileFacts = Omit<AttachedFile, 'mediaType' | 'hasThumbnail'>;

/** A file on the device that waits for its author's confirmation. */
export interface OutgoingFile extends FileFacts {
  uri: string;
  posterUri?: string;
}

export interface UnsentFile extends FileFacts {
  key: string;
  posterKey?: string;
  /** So that a retry repeats no finished step. */
  isCompressed?: boolean;
  uploadId?: string;
}

/** A message that the server has not confirmed. It is stored as it is. */
export interface Unsent extends Pick<
  Message,
  'id' | 'chatId' | 'text' | 'replyToId' | 'quote' | 'createdAt'
> {
  position: number;
  files: UnsentFile[];
  /** It waits for Retry. */
  failure?: Failure;
}

export interface Progress {
  /** Once it is being posted, it is too late to cancel. */
  stage: 'compressing' | 'uploading' | 'posting';
  percent: number;
}

const LIGHT_BYTES = 2 * 1024 * 1024;

/** It takes too long for the messages after it to wait. */
const isHeavy = ({ files }: Unsent) =>
  files.some(({ type, bytes }) => type === 'video' || bytes > LIGHT_BYTES);

/** Each chat has a line, and all heavy messages share one more. */
export const lineOf = (message: Unsent) =>
  isHeavy(message) ? 'heavy' : message.chatId;

/** A heavy message may be overtaken, but overtakes nothing in its own chat. */
export function nextIn(line: string, all: readonly Unsent[]) {
  const waiting = all.filter(message => !message.failure);
  const isHeld = (message: Unsent) =>
    isHeavy(message) &&
    waiting.find(({ chatId }) => chatId === message.chatId) !== message;
  return waiting.find(message => lineOf(message) === line && !isHeld(message));
}

export const keysOf = (files: readonly UnsentFile[]) =>
  files.flatMap(({ key, posterKey }) => (posterKey ? [key, posterKey] : key));
