import { failureOf } from './Failure';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15_000;
const LONGEST_REST_MS = 4000;
const QUICK_RETRIES = 2;

/** Jitter keeps a yard's phones from all returning in the same instant. */
export const backoffMs = (failures: number) =>
  Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS) *
  (0.5 + Math.random() / 2);

/** Background work that runs once at a time, and again after each failure. */
export class Chore {
  private timer?: ReturnType<typeof setTimeout>;
  private failures = 0;
  private isRunning = false;
  private isDue = false;
  private isStopped = false;

  /** A `paced` chore that keeps failing rests between tries, however often it is asked. */
  constructor(
    private readonly task: () => Promise<unknown>,
    private readonly pace?: 'paced',
  ) {}

  run(): void {
    this.isDue = true;
    if (!this.isRunning) void this.work();
  }

  runLater(): void {
    if (this.isStopped || (this.pace && this.isRunning)) return;
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.run(), backoffMs(this.failures));
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private async work(): Promise<void> {
    clearTimeout(this.timer);
    this.isRunning = true;
    while (this.isDue && !this.isStopped) {
      this.isDue = false;
      const failure = await this.task().then(() => undefined, failureOf);
      this.failures = failure ? this.failures + 1 : 0;
      if (this.pace && this.failures > QUICK_RETRIES && !this.isStopped) {
        const restMs = Math.min(
          backoffMs(this.failures - QUICK_RETRIES),
          LONGEST_REST_MS,
        );
        await new Promise<void>(
          resume => (this.timer = setTimeout(resume, restMs)),
        );
      }
    }
    this.isRunning = false;
    if (this.failures > 0) this.runLater();
  }
}
