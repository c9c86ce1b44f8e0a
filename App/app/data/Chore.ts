import { failureOf } from './Failure';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15_000;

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

  constructor(private readonly task: () => Promise<unknown>) {}

  run(): void {
    this.isDue = true;
    if (!this.isRunning) void this.work();
  }

  runLater(): void {
    if (this.isStopped) return;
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
    }
    this.isRunning = false;
    if (this.failures > 0) this.runLater();
  }
}
