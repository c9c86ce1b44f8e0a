import {
  FlexWidget,
  type HexColor,
  TextWidget,
  type TextWidgetStyle,
} from 'react-native-android-widget';

import type { WidgetFigure, WidgetSnapshot } from '@app/device/Widget';
import type { Palette } from '@app/palette';

interface Props extends WidgetSnapshot {
  palette: Palette;
}

/** Android's widget. The library calls it as a plain function, so it has no hooks or fragments. */
export default function TodayWidget({ title, hint, day, palette }: Props) {
  const line = (
    text: string,
    ink: 'text' | 'secondary',
    style: TextWidgetStyle,
    maxLines = 1,
  ) => (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      style={{ ...style, color: palette[ink] as HexColor }}
    />
  );
  const figure = ({ label, value }: WidgetFigure) => (
    <FlexWidget>
      {line(value, 'text', styles.value)}
      {line(label, 'secondary', styles.label)}
    </FlexWidget>
  );
  const spoken = day
    ? [day.revenue, day.deals, day.newItems]
        .map(({ label, value }) => `${label}: ${value}`)
        .concat(day.takenAt)
    : [hint];

  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={[title, ...spoken].join('. ')}
      style={{ ...styles.card, backgroundColor: palette.card as HexColor }}
    >
      <FlexWidget style={styles.row}>
        <FlexWidget style={styles.wide}>
          {line(title, 'text', styles.title)}
        </FlexWidget>
        {line(day?.takenAt ?? '', 'secondary', styles.label)}
      </FlexWidget>
      {day ? (
        <FlexWidget style={{ ...styles.row, justifyContent: 'space-between' }}>
          {figure(day.revenue)}
          {figure(day.deals)}
          {figure(day.newItems)}
        </FlexWidget>
      ) : (
        line(hint, 'secondary', styles.hint, 2)
      )}
    </FlexWidget>
  );
}

const styles = {
  card: {
    width: 'match_parent',
    height: 'match_parent',
    justifyContent: 'space-evenly',
    paddingHorizontal: 16,
    borderRadius: 16,
  },
  row: { width: 'match_parent', flexDirection: 'row', alignItems: 'center' },
  wide: { flex: 1 },
  title: { fontSize: 13, fontWeight: '600' },
  value: { fontSize: 20, fontWeight: 'bold' },
  label: { fontSize: 12 },
  hint: { fontSize: 14 },
} as const;
