import { newId } from '@unbolt/data/records/record';

import type { Camera, PreviewProps } from '@app/device/Camera';
import type { CameraProblem } from '@app/device/Scanner';
import type { Shot } from '@app/device/Shot';

import { Setting } from '../Setting';
import StandInPreview, { type Scene } from './StandInPreview';

const unseen: Scene = () => ({
  uri: `file:///${newId()}.jpg`,
  width: 1200,
  height: 900,
});

/** A phone's camera with three lenses, a sensor and an album. The dev panel and the screen tests work it. */
export class StandInCamera implements Camera {
  readonly scene = new Setting(unseen);
  readonly turn = new Setting(0);
  readonly isAlbumDenied = new Setting(false);
  readonly album = new Setting<Shot[]>([]);

  constructor(
    private readonly problem = new Setting<CameraProblem | undefined>(
      undefined,
    ),
  ) {}

  Preview = (props: PreviewProps) => (
    <StandInPreview {...props} problem={this.problem} scene={this.scene} />
  );

  onTurn = (listener: (degrees: number) => void) => {
    listener(this.turn.get());
    return this.turn.follow(listener);
  };

  saveToAlbum = async (shot: Shot) => {
    if (this.isAlbumDenied.get()) throw new Error('The gallery is denied.');
    this.album.set([...this.album.get(), shot]);
  };
}
