import { useSetting } from '../Setting';
import { numberInView, standInCamera } from './devCamera';

const { turn, album, isAlbumDenied } = standInCamera;

export default function CameraControls() {
  return (
    <fieldset>
      <legend>Photos</legend>
      <label>
        Number in view
        <input
          value={useSetting(numberInView)}
          onChange={({ target }) => numberInView.set(target.value)}
        />
      </label>
      <label>
        Phone held
        <select
          value={useSetting(turn)}
          onChange={({ target }) => turn.set(Number(target.value))}
        >
          <option value={0}>Upright</option>
          <option value={90}>On its left side</option>
          <option value={-90}>On its right side</option>
        </select>
      </label>
      <label>
        Album ({useSetting(album).length} saved)
        <select
          value={String(useSetting(isAlbumDenied))}
          onChange={({ target }) => isAlbumDenied.set(target.value === 'true')}
        >
          <option value="false">Allowed</option>
          <option value="true">Permission denied</option>
        </select>
      </label>
    </fieldset>
  );
}
