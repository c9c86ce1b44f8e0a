import { useSetting } from '../Setting';
import { galleryVideoSeconds } from './devPicker';

export default function GalleryControls() {
  return (
    <fieldset>
      <legend>Chats</legend>
      <label>
        Gallery
        <select
          value={useSetting(galleryVideoSeconds)}
          onChange={({ target }) =>
            galleryVideoSeconds.set(Number(target.value))
          }
        >
          <option value={0}>Files of your own</option>
          <option value={20}>A 20-second video</option>
          <option value={240}>A 4-minute video</option>
        </select>
      </label>
    </fieldset>
  );
}
