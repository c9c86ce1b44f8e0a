import type { Camera } from '@app/device/Camera';

import { browser } from '../../../App/web/browser';
import { isCameraReal, standIn } from '../scanner/devScanner';
import { Setting, useSetting } from '../Setting';
import { labelledPart } from './labelledPart';
import { StandInCamera } from './StandInCamera';

export const standInCamera = new StandInCamera(standIn.problem);
export const numberInView = new Setting('');
numberInView.follow(number => standInCamera.scene.set(labelledPart(number)));
numberInView.set('89661-33A40');

/** The stand-in, with the browser's own picture if the panel says so. */
export const devCamera: Camera = {
  Preview: function ChosenPreview(props) {
    const { Preview } = useSetting(isCameraReal)
      ? browser.camera
      : standInCamera;
    return <Preview {...props} />;
  },
  onTurn: standInCamera.onTurn,
  saveToAlbum: standInCamera.saveToAlbum,
};
