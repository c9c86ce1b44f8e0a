import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { GUTTER, RADIUS, usePalette } from '@app/theme';

import Caption from './Caption';
import Text from './Text';

interface Props {
  caption?: string;
  footer?: string;
  children?: ReactNode;
}

/** Rows on one inset card. With no rows it shows nothing. */
export default function Group({ caption, footer, children }: Props) {
  const { card } = usePalette();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View>
      {caption ? <Caption text={caption} /> : null}
      <View style={[styles.card, { backgroundColor: card }]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer ? (
        <Text size="detail" ink="secondary" style={styles.footer}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS, overflow: 'hidden' },
  divider: { marginLeft: GUTTER },
  footer: { paddingHorizontal: GUTTER, paddingTop: 6 },
});
