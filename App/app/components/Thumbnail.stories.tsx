import { mdiCarDoor } from '@mdi/js';

import Thumbnail from './Thumbnail';

export default { component: Thumbnail };

export function Sizes() {
  return [40, 56, 96].map(size => (
    <Thumbnail key={size} icon={mdiCarDoor} size={size} />
  ));
}
