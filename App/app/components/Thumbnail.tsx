import { StyleSheet, View } from 'react-native';

import { usePalette } from '@app/theme';

import Icon from './Icon';

export default function Thumbnail({
  icon,
  size = 56,
}: {
  icon: string;
  size?: number;
}) {
  const { well } = usePalette();
  return (
    <View
      style={[
        styles.frame,
        { width: size, height: size, backgroundColor: well },
      ]}
    >
      <Icon path={icon} size={size * 0.52} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', borderRadius: 8 },
});
