import { useTranslation } from 'react-i18next';

import { mdiAccountMultipleOutline } from '@mdi/js';

import { MAX_PAGE } from '@unbolt/data/route';
import { foldWords, hasWord, searchWords } from '@unbolt/data/search/folding';

import PickerSheet from '@app/components/list/PickerSheet';
import Row from '@app/components/Row';
import { useList } from '@app/data/hooks/useList';
import { useAnswer } from '@app/hooks/useAsk';
import { useSearchText } from '@app/hooks/useSearchText';
import type { Routes } from '@app/routes';

import Avatar from '../components/Avatar';

export default function MemberPickerScreen({
  chosenUserId,
  exceptUserIds = [],
  nobody,
}: Routes['MemberPicker']) {
  const { t } = useTranslation();
  const answer = useAnswer('MemberPicker');
  const [q = '', searchField] = useSearchText();
  const list = useList('listMembers', { limit: MAX_PAGE });
  const words = searchWords(q);
  const data = list.data?.filter(
    ({ userId, name }) =>
      !exceptUserIds.includes(userId) &&
      words.every(word => hasWord(foldWords(name), word)),
  );

  return (
    <PickerSheet
      title={t('members.pick')}
      search={{ placeholder: t('members.search'), ...searchField }}
      list={{ ...list, data }}
      keyOf={member => member.id}
      renderRow={member => (
        <Row
          leading={<Avatar name={member.name} />}
          label={member.name}
          detail={t(`auth.roles.${member.role}`)}
          isChecked={member.userId === chosenUserId}
          onPress={() => answer(member)}
        />
      )}
      empty={{
        icon: mdiAccountMultipleOutline,
        title: t(q ? 'search.nothing' : 'members.nobodyElse'),
      }}
    >
      {nobody && (
        <Row
          label={nobody}
          isChecked={!chosenUserId}
          onPress={() => answer(null)}
        />
      )}
    </PickerSheet>
  );
}
