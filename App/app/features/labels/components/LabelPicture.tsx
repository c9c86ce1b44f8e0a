import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Label } from '@unbolt/data/labels/label';
import {
  LABEL_HEIGHT,
  LABEL_WIDTH,
  layOutLabel,
  LINE_HEIGHT,
} from '@unbolt/data/labels/layout';
import { svgPathOf } from '@unbolt/data/labels/symbols';

import Text from '@app/components/Text';
import { themes } from '@app/theme';

const POINTS_PER_MM = 4.8;
const size = {
  width: LABEL_WIDTH * POINTS_PER_MM,
  height: LABEL_HEIGHT * POINTS_PER_MM,
};

// Paper is white in either theme.
const { palette } = themes.light;

/** A label as it will print, or bare paper until it is known. */
export default function LabelPicture({ label }: { label?: Label }) {
  const layout = useMemo(() => label && layOutLabel(label), [label]);
  return (
    <View style={styles.paper}>
      <Svg {...size} viewBox={`0 0 ${LABEL_WIDTH} ${LABEL_HEIGHT}`} aria-hidden>
        {layout && <Path d={svgPathOf(layout.symbols)} fill={palette.text} />}
      </Svg>
      {layout?.texts.map(({ text, x, y, width, fontSize, lines, isBold }) => (
        <Text
          key={y}
          weight={isBold ? 'semibold' : undefined}
          numberOfLines={lines}
          allowFontScaling={false}
          style={[
            styles.text,
            {
              left: x * POINTS_PER_MM,
              top: y * POINTS_PER_MM,
              width: width * POINTS_PER_MM,
              fontSize: fontSize * POINTS_PER_MM,
              lineHeight: fontSize * LINE_HEIGHT * POINTS_PER_MM,
            },
          ]}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignSelf: 'center',
    borderRadius: 10,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  text: { position: 'absolute', color: palette.text },
});
