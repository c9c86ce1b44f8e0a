import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { mdiDeleteOutline } from '@mdi/js';

import Group from '@app/components/Group';
import { ExitContext } from '@app/components/page/exit';
import { usePrompts } from '@app/components/prompts/prompts';
import Row from '@app/components/Row';
import { useIsOnline } from '@app/data/connectivity';
import { useCommand } from '@app/data/hooks/useCommand';
import { useNotices } from '@app/data/hooks/useNotices';

export default function DeleteCall({ id }: { id: string }) {
  const { t } = useTranslation();
  const { confirm } = usePrompts();
  const { tellFailure } = useNotices();
  const exit = useContext(ExitContext);
  const isOnline = useIsOnline();
  const deletion = useCommand('deleteCall');

  async function remove() {
    const isSure = await confirm({
      title: t('calls.deleteTitle'),
      text: t('calls.deleteText'),
      action: t('common.delete'),
      isDestructive: true,
    });
    if (isSure)
      await deletion.run({ id }).then(() => exit?.leave(), tellFailure);
  }

  return (
    <Group>
      <Row
        label={t('calls.delete')}
        icon={mdiDeleteOutline}
        ink="danger"
        isDisabled={!isOnline}
        onPress={remove}
      />
    </Group>
  );
}
