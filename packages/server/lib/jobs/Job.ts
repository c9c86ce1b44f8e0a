import type { Services } from '../Services';

/** The record that a job is for. */
export interface Subject {
  companyId: string;
  id: string;
}

/** An outside service is away. That is no fault of ours, so it is logged without a stack. */
export class TryLater extends Error {}

export interface Job {
  /** How many subjects one process works on at a time. */
  atOnce?: number;
  /**
   * No two servers run it for one subject at once. If it throws, it is tried
   * again later. `stopping` fires when the server shuts down or loses the database.
   */
  run(
    services: Services,
    subject: Subject,
    stopping: AbortSignal,
  ): Promise<void>;
  /** The subjects with work left. Asked at start and each minute, so a crash loses nothing. */
  findDue(services: Services): Promise<Subject[]>;
}
