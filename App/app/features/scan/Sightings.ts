/** Longer than a shaking hand or a hunting focus hides a tag. */
const OUT_OF_VIEW_MS = 1500;

/** A camera reports a tag in every frame. It is one scan until the tag has been out of view. */
export class Sightings {
  private readonly missingSince = new Map<string, number | undefined>();

  /** Takes a frame's codes and gives those that are new. */
  see(codes: string[], at: number): string[] {
    const inView = new Set(codes.map(code => code.trim()).filter(Boolean));
    const fresh = [...inView].filter(code => !this.missingSince.has(code));
    for (const [code, since = at] of this.missingSince) {
      if (at - since >= OUT_OF_VIEW_MS) this.missingSince.delete(code);
      else this.missingSince.set(code, since);
    }
    for (const code of inView) this.missingSince.set(code, undefined);
    return fresh;
  }

  get isEmpty(): boolean {
    return this.missingSince.size === 0;
  }
}
