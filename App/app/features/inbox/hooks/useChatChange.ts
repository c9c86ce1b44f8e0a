import { useTranslation } from 'react-i18next';

import { mdiPinOffOutline, mdiPinOutline } from '@mdi/js';

import type { Input } from '@unbolt/data/api';
import type { Chat } from '@unbolt/data/chats/schema';

import { useIsOnline } from '@app/data/connectivity';
import { useNotices } from '@app/data/hooks/useNotices';
import { useSetter } from '@app/data/hooks/useSetter';

export function useChatChange() {
  const { t } = useTranslation();
  const { tellFailure } = useNotices();
  const isOnline = useIsOnline();
  const send = useSetter('changeCustomerChat');

  /** Gives the changed chat, or tells the user why not. */
  const change = (edit: Input<'changeCustomerChat'>) =>
    send(edit).catch((error: unknown) => void tellFailure(error));

  const pinOf = ({ id, pinned }: Chat) => ({
    label: t(pinned ? 'inbox.unpin' : 'inbox.pin'),
    icon: pinned ? mdiPinOffOutline : mdiPinOutline,
    isDisabled: !isOnline,
    onPress: () => change({ id, pinned: !pinned }),
  });

  return { change, pinOf };
}
