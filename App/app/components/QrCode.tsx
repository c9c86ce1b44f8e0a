import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { boxesOf, qrModules, svgPathOf } from '@unbolt/data/labels/symbols';

import { RADIUS, themes } from '@app/theme';

const SIZE = 200;
const MODULE = { x: 0, y: 0, width: 1, height: 1 };

// Cameras read dark on light, in either theme.
const { palette } = themes.light;

export default function QrCode({
  text,
  label,
}: {
  text: string;
  label: string;
}) {
  const rows = useMemo(() => qrModules(text), [text]);
  return (
    <View role="img" accessible aria-label={label} style={styles.paper}>
      <Svg
        width={SIZE}
        height={SIZE}
        viewBox={`0 0 ${rows.length} ${rows.length}`}
      >
        <Path d={svgPathOf(boxesOf(rows, MODULE))} fill={palette.text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignSelf: 'center',
    padding: 24,
    borderRadius: RADIUS,
    backgroundColor: palette.card,
  },
});
