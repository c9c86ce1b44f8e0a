import { type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiClose } from '@mdi/js';

import IconButton from '@app/components/IconButton';
import PullSheet from '@app/components/prompts/PullSheet';
import Text from '@app/components/Text';
import { GUTTER } from '@app/theme';

interface Props {
  onClose(): void;
  children: ReactNode;
}

/** It lies inside the conversation's screen, so that the cards which it opens come back to it. */
export default function DetailsSheet({ onClose, children }: Props) {
  const { t } = useTranslation();
  useEffect(() => Keyboard.dismiss(), []);
  usePreventRemove(useIsFocused(), onClose);
  return (
    <PullSheet ground="page" onClose={onClose}>
      <View role="complementary">
        <View style={styles.bar}>
          <Text role="heading" size="heading" style={styles.title}>
            {t('inbox.details')}
          </Text>
          <IconButton
            icon={mdiClose}
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        {children}
      </View>
    </PullSheet>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: 6,
    paddingBottom: 8,
  },
  title: { flex: 1 },
});
