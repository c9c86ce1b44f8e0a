import { type ReactNode, useState } from 'react';
import { Animated, PanResponder, StyleSheet, View } from 'react-native';

import useLatestCallback from 'use-latest-callback';

import { RADIUS, usePalette } from '@app/theme';

interface Props {
  /** Each is told how far the card is to the right of its place. */
  onDrag(dx: number): void;
  onDrop(dx: number): void;
  children: ReactNode;
}

const SLOP = 6;

export default function Draggable({ children, ...props }: Props) {
  const { accent } = usePalette();
  const [isLifted, setIsLifted] = useState(false);
  const onDrag = useLatestCallback(props.onDrag);
  const onDrop = useLatestCallback(props.onDrop);
  const [offset] = useState(() => new Animated.ValueXY());
  const [{ panHandlers }] = useState(() => {
    function drop(dx: number) {
      setIsLifted(false);
      offset.setValue({ x: 0, y: 0 });
      onDrop(dx);
    }
    return PanResponder.create({
      // Only sideways, so that a finger can still scroll the board.
      onMoveShouldSetPanResponder: (_, { dx, dy }) =>
        Math.abs(dx) > SLOP + Math.abs(dy) / 2,
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant: () => setIsLifted(true),
      onPanResponderMove(_, { dx, dy }) {
        offset.setValue({ x: dx, y: dy });
        onDrag(dx);
      },
      onPanResponderRelease: (_, { dx }) => drop(dx),
      onPanResponderTerminate: () => drop(0),
    });
  });

  return (
    <Animated.View
      {...panHandlers}
      style={[
        styles.card,
        isLifted && [styles.lifted, { outlineColor: accent }],
        { transform: offset.getTranslateTransform() },
      ]}
    >
      <View style={isLifted && styles.untappable}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS, userSelect: 'none' },
  lifted: {
    zIndex: 1,
    outlineStyle: 'solid',
    outlineWidth: 1,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.25)',
  },
  // Or a browser would take the drop for a click on the card.
  untappable: { pointerEvents: 'none' },
});
