import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import Text from '@app/components/Text';
import Touchable from '@app/components/Touchable';
import { TARGET } from '@app/theme';

/** The history that a mail quotes, folded away. */
export default function EarlierText({ text }: { text: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.fold}
      >
        <Text size="detail" ink="accent">
          {t(isOpen ? 'channels.hideEarlier' : 'channels.showEarlier')}
        </Text>
      </Touchable>
      {isOpen && (
        <Text size="detail" ink="secondary">
          {text}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fold: { minHeight: TARGET, justifyContent: 'center' },
});
