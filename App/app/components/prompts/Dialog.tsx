import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { usePalette } from '@app/theme';

import ButtonRow from '../ButtonRow';
import Text from '../Text';
import type { Question } from './prompts';

interface Props extends Question {
  onAnswer(isYes: boolean): void;
}

export default function Dialog({
  title,
  text,
  action,
  refusal,
  isDestructive,
  onAnswer,
}: Props) {
  const { t } = useTranslation();
  const { page, hairline } = usePalette();
  return (
    <View
      style={[styles.dialog, { backgroundColor: page, borderColor: hairline }]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.words}
      >
        <Text role="heading" size="heading">
          {title}
        </Text>
        {text ? <Text ink="secondary">{text}</Text> : null}
      </ScrollView>
      <View style={styles.buttons}>
        <ButtonRow
          actions={[
            {
              label: refusal ?? t('common.cancel'),
              onPress: () => onAnswer(false),
            },
            {
              label: action,
              isPrimary: true,
              isDestructive,
              onPress: () => onAnswer(true),
            },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '84%',
    gap: 8,
    padding: 20,
    borderRadius: 16,
    borderWidth: 1,
  },
  words: { gap: 8 },
  buttons: { marginTop: 10 },
});
