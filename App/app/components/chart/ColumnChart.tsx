import { useMemo, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path, Rect, Text } from 'react-native-svg';

import { useFormat } from '@app/hooks/useFormat';
import { fontFamily, usePalette } from '@app/theme';

import { axisFor } from './scale';

interface Props {
  /** What the picture says, for those who cannot see it. */
  description: string;
  /** Money, a column for each. Memoize them: there may be thousands. */
  amounts: readonly number[];
  labelOf(index: number): string;
  height: number;
  chosen: number;
  /** A touch, a drag or a hover. */
  onChoose(index: number): void;
  /** A click of the mouse, whose hover has shown the value already. */
  onOpen?(): void;
}

const MARGIN = { top: 22, bottom: 24, left: 58 };
const LABEL_WIDTH = 68;
const VALUE_WIDTH = 88;
const WIDEST_COLUMN = 56;
const WHOLE_COIN = 100;

export default function ColumnChart({
  amounts,
  height,
  chosen,
  onChoose,
  ...props
}: Props) {
  const palette = usePalette();
  const { money, shortAmount } = useFormat();
  const [width, setWidth] = useState(0);
  const plotHeight = height - MARGIN.top - MARGIN.bottom;
  const slot = Math.max(width - MARGIN.left, 1) / amounts.length;
  const middleOf = (index: number) => MARGIN.left + (index + 0.5) * slot;

  const { marks, gains, losses } = useMemo(() => {
    const axis = axisFor(amounts, WHOLE_COIN);
    const yOf = (amount: number) =>
      MARGIN.top + axis.depthOf(amount) * plotHeight;
    const thickness = Math.min(Math.max(slot * 0.72, 1), WIDEST_COLUMN);
    const outline = (sign: number) =>
      amounts
        .map((amount, index) => {
          if (Math.sign(amount) !== sign) return '';
          const x = MARGIN.left + index * slot + (slot - thickness) / 2;
          return `M${x} ${yOf(0)}V${yOf(amount)}h${thickness}V${yOf(0)}z`;
        })
        .join('');
    return {
      marks: axis.marks.map(amount => ({ amount, y: yOf(amount) })),
      gains: outline(1),
      losses: outline(-1),
    };
  }, [amounts, plotHeight, slot]);

  const stride = Math.min(Math.ceil(LABEL_WIDTH / slot), amounts.length);
  const labelled = Array.from(
    { length: Math.floor(amounts.length / stride + 0.5) },
    (_, index) => index * stride,
  );
  const lettering = { fill: palette.secondary, fontFamily, fontSize: 12 };

  function chooseAt(x: number) {
    onChoose(Math.min(Math.max(Math.floor(x / slot), 0), amounts.length - 1));
  }
  const onTouch = (event: GestureResponderEvent) =>
    chooseAt(event.nativeEvent.locationX);

  return (
    <View
      accessible
      role="img"
      aria-label={props.description}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width="100%" height={height} aria-hidden>
        <Rect
          x={middleOf(chosen) - Math.max(slot, 4) / 2}
          y={MARGIN.top}
          width={Math.max(slot, 4)}
          height={plotHeight}
          fill={palette.wash.accent}
        />
        {marks.map(({ amount, y }) => (
          <G key={amount}>
            <Line
              x1={MARGIN.left}
              x2="100%"
              y1={y}
              y2={y}
              stroke={amount === 0 ? palette.secondary : palette.hairline}
            />
            <Text {...lettering} x={MARGIN.left - 6} y={y + 4} textAnchor="end">
              {shortAmount(amount)}
            </Text>
          </G>
        ))}
        <Path d={gains} fill={palette.accent} />
        <Path d={losses} fill={palette.danger} />
        <Text
          {...lettering}
          fill={palette.text}
          fontWeight="600"
          x={Math.min(middleOf(chosen), width - VALUE_WIDTH / 2)}
          y={MARGIN.top - 7}
          textAnchor="middle"
        >
          {money(amounts[chosen] ?? 0)}
        </Text>
        {labelled.map(index => (
          <Text
            key={index}
            {...lettering}
            x={Math.min(middleOf(index), width - LABEL_WIDTH / 2)}
            y={height - 6}
            textAnchor="middle"
          >
            {props.labelOf(index)}
          </Text>
        ))}
      </Svg>
      <View
        style={[styles.plot, props.onOpen && styles.clickable]}
        onStartShouldSetResponder={() => true}
        onResponderGrant={onTouch}
        onResponderMove={onTouch}
        onPointerMove={({ nativeEvent }) => chooseAt(nativeEvent.offsetX)}
        onPointerUp={({ nativeEvent: { pointerType, button } }) => {
          if (pointerType === 'mouse' && button === 0) props.onOpen?.();
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: MARGIN.left,
  },
  clickable: { cursor: 'pointer' },
});
