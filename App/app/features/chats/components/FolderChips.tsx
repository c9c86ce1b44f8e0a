import { useTranslation } from 'react-i18next';

import { mdiPencilOutline, mdiPlus } from '@mdi/js';

import { type Folder, MAX_FOLDERS } from '@unbolt/data/chats/schema';

import Chips from '@app/components/Chips';
import { useAsk } from '@app/hooks/useAsk';

interface Props {
  folders: Folder[];
  chosenId: string | undefined;
  onChoose(id?: string): void;
}

/** A second tap on the chosen folder edits it. */
export default function FolderChips({ folders, chosenId, onChoose }: Props) {
  const { t } = useTranslation();
  const ask = useAsk();
  return (
    <Chips
      chips={[
        {
          label: t('common.all'),
          isChecked: !chosenId,
          onPress: () => onChoose(),
        },
        ...folders.map(({ id, name }) =>
          id === chosenId
            ? {
                label: name,
                icon: mdiPencilOutline,
                isChecked: true,
                onPress: () => ask('FolderEditor', { id }),
              }
            : { label: name, onPress: () => onChoose(id) },
        ),
        folders.length < MAX_FOLDERS && {
          label: t('chats.folder'),
          icon: mdiPlus,
          async onPress() {
            const folder = await ask('FolderEditor', {});
            if (folder) onChoose(folder.id);
          },
        },
      ]}
    />
  );
}
