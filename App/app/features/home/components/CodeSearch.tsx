import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiBarcodeScan, mdiMagnify } from '@mdi/js';

import Banner from '@app/components/Banner';
import SearchField from '@app/components/SearchField';
import { useNotices } from '@app/data/hooks/useNotices';
import { useLookUp } from '@app/features/search/hooks/useLookUp';

export default function CodeSearch() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lookUp = useLookUp();
  const { tellFailure } = useNotices();
  const [typed, setTyped] = useState('');
  const [missed, setMissed] = useState<string>();
  const code = typed.trim();

  async function search() {
    if (!code) return;
    if (await lookUp('home', code)) setTyped('');
    else setMissed(code);
  }

  return (
    <>
      <SearchField
        placeholder={t('home.search')}
        value={typed}
        onChange={setTyped}
        onSubmit={() => search().catch(tellFailure)}
        action={{
          label: t('scan.byCamera'),
          icon: mdiBarcodeScan,
          onPress: () => navigation.navigate('Scan'),
        }}
      />
      {missed === code && (
        <Banner
          tone="accent"
          icon={mdiMagnify}
          title={t('home.noCode', { code })}
          text={t('home.searchStock')}
          onPress={() => navigation.navigate('Stock', { q: code })}
        />
      )}
    </>
  );
}
