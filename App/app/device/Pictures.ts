import type { ComponentType } from 'react';

import type { Shot } from './Shot';

export interface OfferedFile {
  name: string;
  /** Throws a `Problem` if the file is no usable photo. */
  open(): Promise<Shot>;
}

export interface PictureProps {
  uri: string;
  /** Stays the same when the address changes. */
  cacheKey: string;
  fit: 'cover' | 'contain';
  onError?(): void;
}

export interface ViewerInput {
  onStep(by: number): void;
  onZoom(factor: number): void;
  /** The mouse, in shares of the window. */
  onPoint(point: { x: number; y: number }): void;
}

/** Shows images, and takes them from other apps. */
export interface Pictures {
  /** Fills its parent. */
  Picture: ComponentType<PictureProps>;
  pick(limit: number): Promise<OfferedFile[]>;
  /** On a phone, which has no keys to paste with. */
  readClipboard?(): Promise<OfferedFile[]>;
  /** In a browser. Each listens until its result is called. */
  onDropOrPaste?(listener: (files: OfferedFile[]) => void): () => void;
  onViewerInput?(listeners: ViewerInput): () => void;
}
