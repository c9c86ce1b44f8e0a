import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { sum } from '@unbolt/data/money';

import { usePalette } from '@app/theme';

interface Props {
  /** What the picture says, for those who cannot see it. */
  description: string;
  /** A negative amount has no arc. */
  parts: readonly { amount: number; color: string }[];
}

const SIZE = 88;
const THICKNESS = 16;
const RADIUS = (SIZE - THICKNESS) / 2;
const ROUND = 2 * Math.PI * RADIUS;
const circle = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  fill: 'none',
  strokeWidth: THICKNESS,
};

/** Shares of a whole, clockwise from the top. */
export default function Ring({ description, parts }: Props) {
  const { well } = usePalette();
  const drawn = parts.filter(({ amount }) => amount > 0);
  const amounts = drawn.map(({ amount }) => amount);
  const arcOf = (amount: number) => (ROUND * amount) / sum(amounts);
  return (
    <View accessible role="img" aria-label={description}>
      <Svg width={SIZE} height={SIZE} aria-hidden>
        <Circle {...circle} stroke={well} />
        {drawn.map(({ amount, color }, index) => (
          <Circle
            key={color}
            {...circle}
            stroke={color}
            strokeDasharray={[
              arcOf(amount),
              Math.max(ROUND - arcOf(amount), 0),
            ]}
            strokeDashoffset={
              1.25 * ROUND - arcOf(sum(amounts.slice(0, index)))
            }
          />
        ))}
      </Svg>
    </View>
  );
}
