import type { GestureResponderEvent } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiContentCopy, mdiReplyOutline, mdiShareOutline } from '@mdi/js';
import useLatestCallback from 'use-latest-callback';

import { type Message, messageLabels } from '@unbolt/data/chats/schema';

import type { Actions } from '@app/components/Action';
import { usePrompts } from '@app/components/prompts/prompts';
import { useIsOnline } from '@app/data/connectivity';
import { useNotices } from '@app/data/hooks/useNotices';
import { useSetter } from '@app/data/hooks/useSetter';
import { useDevice } from '@app/device/Device';
import { useShareAttachment } from '@app/features/attachments/hooks/useShareAttachment';
import { useIsDesk } from '@app/hooks/useIsDesk';

import MessageSheet from '../components/MessageSheet';
import { labelLooks } from '../labels';
import { useMessageWords } from './useMessageWords';

export function useMessageMenu(onReply: (message: Message) => void) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clipboard } = useDevice();
  const { showMenu } = usePrompts();
  const { tell, tellFailure } = useNotices();
  const { textOf } = useMessageWords();
  const shareOf = useShareAttachment();
  const setLabel = useSetter('labelMessage');
  const isDisabled = !useIsOnline();
  const isDesk = useIsDesk();

  const actionsFor = (message: Message): Actions => [
    {
      label: t('messages.reply'),
      icon: mdiReplyOutline,
      onPress: () => onReply(message),
    },
    message.text !== '' && {
      label: t('messages.copy'),
      icon: mdiContentCopy,
      onPress: () =>
        clipboard
          .copyText(textOf(message))
          .then(() => tell(t('messages.copied')), tellFailure),
    },
    {
      label: t('messages.forward'),
      icon: mdiShareOutline,
      isDisabled,
      onPress: () => navigation.navigate('Forward', { id: message.id }),
    },
    message.attachments.length > 0 && { ...shareOf(message), isDisabled },
    ...messageLabels.map(label => ({
      ...labelLooks[label],
      label: t(`messages.labels.${label}`),
      isChecked: label === message.label,
      isDisabled,
      onPress: () =>
        setLabel({
          id: message.id,
          label: label === message.label ? null : label,
        }).catch(tellFailure),
    })),
  ];

  return useLatestCallback((event: GestureResponderEvent, message: Message) =>
    showMenu(event, actionsFor(message), isDesk ? undefined : MessageSheet),
  );
}
