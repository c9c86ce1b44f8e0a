// Generous, since a Bluetooth scanner stutters and half a code could open the wrong card.
const MAX_PAUSE_MS = 250;
const FASTER_THAN_FINGERS_MS = 50;
// Fingers can roll over a short word, such as “ok”, twice as fast.
const SHORT_WORD = 3;

/** Dictation, text expanders and remote desktops type words as fast as a scanner. */
const hasWord = (text: string) =>
  text.split(' ').some(part => !/\d/.test(part) && part !== part.toUpperCase());

/** A hand scanner is a keyboard: its code is a run of keys without a pause, then Enter. */
export class KeyRun {
  private text = '';
  private firstAt = 0;
  private lastAt = 0;

  isUnderWay(at: number): boolean {
    return this.text !== '' && at - this.lastAt <= MAX_PAUSE_MS;
  }

  add(character: string, at: number): void {
    if (!this.isUnderWay(at)) {
      this.text = '';
      this.firstAt = at;
    }
    this.text = (this.text + character).trimStart();
    this.lastAt = at;
  }

  /** Ends the run, and gives it if one was under way. */
  end(at: number): { text: string; mayBeTyped: boolean } | undefined {
    const text = this.isUnderWay(at) ? this.text : '';
    this.text = '';
    if (!text) return undefined;
    const pace = (at - this.firstAt) / text.length;
    const limit = FASTER_THAN_FINGERS_MS / (text.length > SHORT_WORD ? 1 : 2);
    return {
      text,
      mayBeTyped: text.length < 2 || pace > limit || hasWord(text),
    };
  }
}
