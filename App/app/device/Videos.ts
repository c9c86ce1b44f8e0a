import type { ComponentType } from 'react';

import type { LocalFile } from './FilePicker';
import type { CameraProblem } from './Scanner';
import type { Shot } from './Shot';

export interface Recording extends LocalFile {
  name: string;
}

export interface Camcorder {
  /** Settles when it is stopped, or by itself after `maxSeconds`. */
  record(maxSeconds: number): Promise<Recording>;
  stop(): unknown;
}

export interface RecorderProps {
  onStart(camcorder: Camcorder): void;
  onProblem(problem: CameraProblem): void;
}

export interface PlayerProps {
  uri: string;
  /** False for a sound file. */
  hasPicture: boolean;
  onError(): void;
}

export interface Watcher {
  signal: AbortSignal;
  onProgress(share: number): void;
}

export interface Videos {
  /** Fills its parent, starts by itself and has the system's controls. */
  Player: ComponentType<PlayerProps>;
  /** Fills its parent. It asks for the camera and the microphone, and holds them only while mounted. */
  Recorder: ComponentType<RecorderProps>;
  /** In seconds. Throws if the file is no video that the device can read. */
  measure(uri: string): Promise<number>;
  /** An early frame. Throws if the device cannot decode it. */
  posterOf(uri: string): Promise<Shot>;
  /** An MP4 with all its tracks, or nothing if the device cannot make one. */
  compress(uri: string, watcher: Watcher): Promise<LocalFile | undefined>;
}

/** Keeps a part number legible, at about 11 MB a minute. */
export const VIDEO_SIDE = 1280;
export const VIDEO_BITRATE = 1_500_000;
