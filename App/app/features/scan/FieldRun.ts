import type { FieldEdit } from '@app/device/Scanner';

import { KeyRun } from './KeyRun';

/** The one key that makes this edit, typed at the cursor or over the whole text. */
function keyOf({ before, after }: FieldEdit) {
  if (after.length === 1) return after;
  if (after.length !== before.length + 1) return undefined;
  return after.split('').find((key, index) => key !== before[index]);
}

/** Finds a hand scanner's codes in the edits of a field whose keys cannot be heard. */
export class FieldRun {
  private readonly keys = new KeyRun();
  private textBefore = '';
  private latestText = '';

  /** Gives the scan that this edit ends, if it ends one. */
  add(edit: FieldEdit): { code: string; textBefore: string } | undefined {
    const { keys } = this;
    if (!keys.isUnderWay(edit.at)) {
      this.textBefore = this.latestText = edit.before;
    }
    // A field that has not been drawn since the last key tells an old `before`.
    const key = keyOf({ ...edit, before: this.latestText });
    this.latestText = edit.after;
    if (key && key !== '\n') return void keys.add(key, edit.at);

    const run = keys.end(edit.at);
    return key && run && !run.mayBeTyped
      ? { code: run.text.trim(), textBefore: this.textBefore }
      : undefined;
  }
}
