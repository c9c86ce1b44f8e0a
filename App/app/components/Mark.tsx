import Svg, { Path, Rect } from 'react-native-svg';

import { MARK_COLOR } from '@app/theme';

const HEX_NUT =
  'M24 10l12.12 7v14L24 38l-12.12-7V17zm0 8a6 6 0 100 12 6 6 0 000-12z';

export default function Mark({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Rect width={48} height={48} rx={11} fill={MARK_COLOR} />
      <Path d={HEX_NUT} fill="#FFFFFF" fillRule="evenodd" />
    </Svg>
  );
}
