import { useTranslation } from 'react-i18next';

import { mdiMagnify } from '@mdi/js';

import { useList } from '@app/data/hooks/useList';
import type { Routes } from '@app/routes';

import HitsPage from '../components/HitsPage';

/** The pick list: a code that several cards answer to. */
export default function MatchesScreen({ mode, q, open }: Routes['Matches']) {
  const { t } = useTranslation();
  return (
    <HitsPage
      bar={{ title: t('search.pickOne'), subtitle: q }}
      list={useList('search', { mode, q })}
      empty={{
        icon: mdiMagnify,
        title: t('search.nothing'),
        hint: t('search.checkCode'),
      }}
      openId={open}
    />
  );
}
