import type { ComponentType } from 'react';

export interface PlaybackRequest {
  url: string;
  fromS: number;
  speed: number;
  onPlaying(isPlaying: boolean): void;
  onProgress(positionS: number, durationS: number): void;
  onEnd(): void;
  onFailure(): void;
}

export interface Playback {
  pause(): void;
  resume(): void;
  seek(seconds: number): void;
  /** Only while it plays: on Android a change of speed ends a pause. */
  setSpeed(speed: number): void;
  /** Nothing is reported after this. */
  close(): void;
}

export interface SeekBarProps {
  label: string;
  /** The position as it is read aloud. */
  valueText: string;
  positionS: number;
  durationS: number;
  color: string;
  onSeek(seconds: number): void;
}

export interface Sound {
  play(request: PlaybackRequest): Playback;
  /** The platform's own slider, which its keyboard and screen reader know. */
  SeekBar: ComponentType<SeekBarProps>;
}
