import type { Services } from '../Services';

/** The record that a job is for. */
export interface Subject {
  companyId: string;
  id: string;
}

export interface Job {
  /**
   * No two servers run it for one subject at once. If it throws, it is tried
   * again later. `stopping` fires when the server shuts down.
   */
  run(
    services: Services,
    subject: Subject,
    stopping: AbortSignal,
  ): Promise<void>;
  /** The subjects with work left. Asked at start and each minute, so a crash loses nothing. */
  findDue(services: Services): Promise<Subject[]>;
}
