import type { FilePicker } from '@app/device/FilePicker';

import { chosen, picker } from '../../../App/web/picker';
import { Setting } from '../Setting';
import { film } from './film';

/** With 0 the browser's own chooser opens. */
export const galleryVideoSeconds = new Setting(0);

export const devPicker: FilePicker = {
  ...picker,
  async pickFromGallery(limit) {
    const seconds = galleryVideoSeconds.get();
    return seconds
      ? chosen([await film(await import('mediabunny'), seconds)])
      : picker.pickFromGallery(limit);
  },
};
