import type { ReactNode } from 'react';

import { mdiCloudOffOutline, mdiMapMarkerQuestionOutline } from '@mdi/js';

import Alert from './Alert';
import Blank from './Blank';
import { words } from './locales';
import type { Loading } from './server';

export const noPage = (
  <Blank
    icon={mdiMapMarkerQuestionOutline}
    title={words.noPage}
    hint={words.noPageHint}
  />
);

interface Props {
  loading: Loading;
  whenMissing?: ReactNode;
}

export default function Waiting({ loading, whenMissing = noPage }: Props) {
  const { refusal, retry } = loading;
  if (!refusal) {
    return <div className="spinner" role="status" aria-label={words.loading} />;
  }
  if ([400, 404, 413, 422].includes(refusal.problem?.status ?? 0)) {
    return whenMissing;
  }
  return (
    <Blank icon={mdiCloudOffOutline} title={words.notLoaded}>
      <Alert refusal={refusal} />
      <button className="button primary" onClick={retry}>
        {words.retry}
      </button>
    </Blank>
  );
}
