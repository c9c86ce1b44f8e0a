import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiArrowRightCircle } from '@mdi/js';

import Banner from '@app/components/Banner';
import Page from '@app/components/page/Page';
import SearchField from '@app/components/SearchField';
import Text from '@app/components/Text';
import { useFailureText } from '@app/components/useFailureText';
import { failureOf } from '@app/data/Failure';
import { useDevice } from '@app/device/Device';
import { useLookUp } from '@app/features/search/hooks/useLookUp';

import TagCamera from '../components/TagCamera';
import { shortCode } from '../shortCode';

export default function ScanScreen() {
  const { t } = useTranslation();
  const { buzz } = useDevice();
  const { height } = useWindowDimensions();
  const lookUp = useLookUp();
  const word = useFailureText();
  const [typed, setTyped] = useState('');
  const [miss, setMiss] = useState<string>();

  async function open(code: string) {
    if (!code) return;
    setMiss(undefined);
    try {
      if (await lookUp('scan', code)) return setTyped('');
      setMiss(t('scan.unknown', { code: shortCode(code) }));
    } catch (error) {
      setMiss(word(failureOf(error)));
    }
    buzz('bad');
  }

  const submit = {
    label: t('scan.open'),
    icon: mdiArrowRightCircle,
    onPress: () => open(typed.trim()),
  };
  return (
    <Page title={t('scan.title')}>
      <View style={styles.column}>
        <SearchField
          placeholder={t('scan.typeCode')}
          value={typed}
          onChange={setTyped}
          onSubmit={submit.onPress}
          onScan={open}
          action={typed ? submit : undefined}
        />
        {miss && <Banner tone="waiting" text={miss} />}
        <TagCamera height={Math.round(height * 0.56)} onCode={open} />
        <Text size="detail" ink="secondary" style={styles.tip}>
          {t('scan.handTip')}
        </Text>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  column: { gap: 12, maxWidth: 760 },
  tip: { textAlign: 'center' },
});
