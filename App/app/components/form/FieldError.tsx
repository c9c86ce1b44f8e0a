import { StyleSheet } from 'react-native';

import { GUTTER } from '@app/theme';

import Text from '../Text';

export default function FieldError({
  id,
  error,
}: {
  id?: string;
  error?: string;
}) {
  if (!error) return null;
  return (
    <Text id={id} role="alert" size="detail" ink="danger" style={styles.error}>
      {error}
    </Text>
  );
}

const styles = StyleSheet.create({
  error: { marginTop: -4, paddingHorizontal: GUTTER, paddingBottom: 8 },
});
