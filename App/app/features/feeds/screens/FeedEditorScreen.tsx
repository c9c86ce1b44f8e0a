import { useTranslation } from 'react-i18next';

import EditorGate from '@app/components/form/EditorGate';
import { useRead } from '@app/data/hooks/useRead';
import { useAnswer } from '@app/hooks/useAsk';
import type { Routes } from '@app/routes';

import FeedForm from '../components/FeedForm';
import { feedTitle } from '../feedWords';

export default function FeedEditorScreen({
  id,
  marketplace,
}: Routes['FeedEditor']) {
  const { t } = useTranslation();
  const answer = useAnswer('FeedEditor');
  const needsAddress = !id && marketplace === 'avito';
  const feed = useRead('getFeed', id ? { id } : null);
  const company = useRead('getCompany', needsAddress ? {} : null);
  const known = useRead('listExportGroups', {});
  const needed = [known, ...(id ? [feed] : needsAddress ? [company] : [])];
  return (
    <EditorGate
      title={feedTitle({ marketplace }, t)}
      awaits={needed.find(read => !read.data)}
    >
      <FeedForm
        feed={feed.data}
        preset={{ marketplace, address: company.data?.address }}
        groups={known.data?.groups.map(({ name }) => name) ?? []}
        onSaved={answer}
      />
    </EditorGate>
  );
}
