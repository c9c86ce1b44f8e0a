import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { type Ink, usePalette } from '@app/theme';

interface Props {
  /** A Material Design icon from @mdi/js. */
  path: string;
  size?: number;
  ink?: Ink;
  color?: string;
}

function Icon({ path, size = 24, ink = 'secondary', color }: Props) {
  const palette = usePalette();
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      aria-hidden
      style={keepSize}
    >
      <Path d={path} fill={color ?? palette[ink]} />
    </Svg>
  );
}

export default memo(Icon);

const keepSize = { flexShrink: 0 };
