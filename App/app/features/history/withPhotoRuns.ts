import type { HistoryEntry } from '@unbolt/data/history/schema';

const ONE_SITTING_MS = 10 * 60_000;

const repeats = (entry: HistoryEntry, other: HistoryEntry) =>
  entry.action.startsWith('photo_') &&
  entry.action === other.action &&
  entry.authorName === other.authorName &&
  Math.abs(Date.parse(entry.at) - Date.parse(other.at)) < ONE_SITTING_MS;

/** Photos that one person added or deleted together are one line. */
export function withPhotoRuns(entries: HistoryEntry[]) {
  const lines: (HistoryEntry & { times: number })[] = [];
  for (const entry of entries) {
    const last = lines.at(-1);
    if (last && repeats(entry, last)) last.times++;
    else lines.push({ ...entry, times: 1 });
  }
  return lines;
}
