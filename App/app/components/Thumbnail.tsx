import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@app/theme';

import Icon from './Icon';

export const THUMBNAIL_SIZE = 56;

interface Props {
  icon?: string;
  size?: number;
  /** A picture, in place of an icon. */
  children?: ReactNode;
}

export default function Thumbnail({
  icon,
  size = THUMBNAIL_SIZE,
  children,
}: Props) {
  const { well } = usePalette();
  return (
    <View
      style={[
        styles.frame,
        { width: size, height: size, backgroundColor: well },
      ]}
    >
      {icon ? <Icon path={icon} size={size * 0.52} /> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    overflow: 'hidden',
  },
});
