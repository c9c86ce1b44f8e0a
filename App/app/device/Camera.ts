import type { ComponentType } from 'react';

import type { CameraProblem } from './Scanner';
import type { Shot } from './Shot';

export interface Lens {
  zooms: number[];
  shoot(): Promise<Shot>;
}

export interface PreviewProps {
  /** 1 is the main lens. */
  zoom: number;
  onStart(lens: Lens): void;
  onProblem(problem: CameraProblem): void;
}

/** Takes photos. Its permission is the scanner's. */
export interface Camera {
  /** Fills its parent. It asks for the camera, and holds it only while mounted. */
  Preview: ComponentType<PreviewProps>;
  /** How many degrees clockwise an icon must turn to stay upright, until the result is called. */
  onTurn(listener: (degrees: number) => void): () => void;
  /** Absent in a browser, which has no gallery. */
  saveToAlbum?(shot: Shot): Promise<unknown>;
}

/** An ultra-wide lens goes by 0.5× even where it stops at 0.6×. */
export const zoomsWithin = (least: number, most: number) => [
  ...(least < 0.8 ? [0.5] : []),
  1,
  ...(most >= 2 ? [2] : []),
];
