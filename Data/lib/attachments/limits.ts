import { refuse } from '../Problem';

export const MAX_FILE_MB = 200;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;
export const MAX_RECORDING_S = 120;
const MAX_VIDEO_S = 180;

export function requireFileBytes(count: number): void {
  if (count === 0) refuse('attachment_empty');
  if (count > MAX_FILE_BYTES) {
    refuse('attachment_too_large', { limit: MAX_FILE_MB });
  }
}

/** By whole seconds, as a gallery shows them: "3:00" is within the limit. */
export function requireVideoLength(seconds: number): void {
  if (Math.floor(seconds) > MAX_VIDEO_S) {
    refuse('video_too_long', { limit: MAX_VIDEO_S / 60 });
  }
}
