import { Mutex } from 'async-mutex';

import type { ScannedCode } from '@unbolt/data/stocktakes/report';
import { MAX_SCANS_AT_ONCE } from '@unbolt/data/stocktakes/schema';

import type { Outbox } from '@app/data/outbox/Outbox';

import type { Step } from './countAfter';

/**
 * Puts one shelf's steps on disk in order, none waiting for the server to take
 * another. Scans that come faster than the disk share a write, so none lags behind.
 */
export class StepWriter {
  private readonly turns = new Mutex();
  private waiting?: { scans: ScannedCode[]; written: Promise<unknown> };

  constructor(private readonly outbox: () => Pick<Outbox, 'submit'>) {}

  write(step: Step): Promise<unknown> {
    if (step.name !== 'addScans') {
      this.waiting = undefined;
      return this.inTurn(() => step);
    }
    if (!this.waiting || this.waiting.scans.length >= MAX_SCANS_AT_ONCE) {
      const scans: ScannedCode[] = [];
      const written = this.inTurn(() => {
        if (this.waiting?.scans === scans) this.waiting = undefined;
        return { name: step.name, input: { ...step.input, scans } };
      });
      this.waiting = { scans, written };
    }
    this.waiting.scans.push(...step.input.scans);
    return this.waiting.written;
  }

  private async inTurn(takeStep: () => Step): Promise<unknown> {
    const outbox = this.outbox();
    const passTurn = await this.turns.acquire();
    const { name, input } = takeStep();
    return outbox.submit(name, input, passTurn).finally(passTurn);
  }
}
