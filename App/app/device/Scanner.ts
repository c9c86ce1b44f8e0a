import type { ComponentType } from 'react';

/** `insecure` is a page without https; `failed` is worth another try. */
export type CameraProblem = 'denied' | 'missing' | 'insecure' | 'failed';

export interface ViewfinderProps {
  /** Absent until the user first switches it. */
  torch?: 'on' | 'off';
  onStart(camera: { hasTorch: boolean }): void;
  /** The codes in view, several times a second, also when there are none. */
  onFrame(codes: string[]): void;
  onProblem(problem: CameraProblem): void;
}

/** A change to a field's text. Enter counts as a line break at its end. */
export interface FieldEdit {
  before: string;
  after: string;
  at: number;
}

/** Reads tags. Each listener stops when its result is called. */
export interface Scanner {
  /** Fills its parent. It asks for the camera, and holds it only while mounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
  /** Absent in a browser, whose settings no page can open. */
  openSettings?(): Promise<void>;
  /** Where permission can change without leaving the app. */
  onPermissionChange?(listener: () => void): () => void;
  /** A hand scanner's codes, but not those typed into a field for codes. */
  onHandScan(listener: (code: string) => void): () => void;
  /** Where a field alone hears its keys. If the edit ends a scan, it gives the text from before the scan. */
  overhear?(edit: FieldEdit): string | undefined;
}
