import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { type Notice, notify } from '@app/data/notices';

import Button from './Button';
import NoticeBar from './NoticeBar';

export default { component: NoticeBar, parameters: { isScreen: true } };

function Announcer({ notice }: { notice: Notice }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  useEffect(() => void dispatch(notify(notice)), [dispatch, notice]);
  return (
    <>
      <Button
        isPlain
        label={t('common.retry')}
        onPress={() => dispatch(notify(notice))}
      />
      <NoticeBar />
    </>
  );
}

export function News() {
  const { t } = useTranslation();
  return <Announcer notice={t('items.changed', { count: 3 })} />;
}

export function Failure() {
  return <Announcer notice={{ code: 'message_unsent' }} />;
}
