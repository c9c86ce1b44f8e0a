import { useTranslation } from 'react-i18next';

import { useDraft } from '@app/features/composer/hooks/useDraft';
import { useUnsent } from '@app/features/composer/hooks/useUnsent';
import { useMessageWords } from '@app/features/messages/hooks/useMessageWords';

const inks = { failed: 'danger', unsent: 'waiting', draft: 'accent' } as const;

/** What the user has written in a chat that nobody has received yet, the most pressing first. */
export function useOwnPreview(chatId: string) {
  const { t } = useTranslation();
  const { inOneLine } = useMessageWords();
  const draft = useDraft(chatId);
  const unsent = useUnsent(chatId);
  const queued = unsent.find(({ failure }) => failure) ?? unsent.at(-1);
  const { text, files } = queued ?? draft;
  const words = inOneLine({
    text: text.trim(),
    attachmentType: files[0]?.type ?? null,
  });
  if (!words) return undefined;

  const waiting = queued ? 'unsent' : 'draft';
  const state = queued?.failure ? 'failed' : waiting;
  return { state: t(`chats.own.${state}`), ink: inks[state], words };
}
