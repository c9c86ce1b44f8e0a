import type { Topic } from '@unbolt/data/notifications/topics';

/** `unavailable` is a page without https, or a browser without notifications. */
export type NotifyPermission = 'granted' | 'unasked' | 'denied' | 'unavailable';

/** What a tap opens. The member says whose it is, and in which company. */
export interface Destination {
  memberId: string;
  topic?: Topic;
  id?: string;
}

export interface Announcement {
  /** It replaces an earlier one with the same tag. */
  tag: string;
  title: string;
  body: string;
  at: number;
  /** Android's settings list these by name. */
  channel: { id: string; name: string };
  destination: Destination;
}

export interface Notifier {
  /** A browser tells nothing once its last tab is closed. */
  worksWhenClosed: boolean;
  permission(): Promise<NotifyPermission>;
  ask(): Promise<NotifyPermission>;
  /** Absent in a browser, whose settings no page can open. */
  openSettings?(): Promise<void>;
  show(announcement: Announcement): Promise<void>;
  /** Without a tag, all. */
  dismiss(tag?: string): Promise<void>;
  onTap(listener: (destination: Destination) => void): () => void;
}

/** The tap that starts the app comes before anybody listens, so it is kept. */
export function createTaps() {
  let kept: Destination | undefined;
  const keep = (destination: Destination) => void (kept = destination);
  let hear: (destination: Destination) => void = keep;
  const onTap: Notifier['onTap'] = listener => {
    hear = listener;
    if (kept) listener(kept);
    kept = undefined;
    return () => void (hear = keep);
  };
  return { onTap, report: (destination: Destination) => hear(destination) };
}
