import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';

import { attachmentUrl, type FileVariant } from '@unbolt/data/attachments/url';
import type { Message } from '@unbolt/data/chats/schema';
import { GRANT_PERIOD_MS } from '@unbolt/data/photos/url';

import { useRead } from '@app/data/hooks/useRead';
import { selectSession } from '@app/data/session/slice';

/** The addresses of a chat's files, under a grant that is kept fresh. */
export function useFileUrls(chatId: string) {
  const { serverUrl } = useSelector(selectSession);
  const { data, failure, retry } = useRead('getChatGrant', { chatId });
  const renew = useEffectEvent(retry);
  const expiresAt = data?.expiresAt;
  useEffect(() => {
    if (!expiresAt) return;
    const left = Date.parse(expiresAt) - Date.now();
    const timer = setTimeout(() => renew(), left - GRANT_PERIOD_MS / 2);
    return () => clearTimeout(timer);
  }, [expiresAt]);

  // With no signal the cache answers by the file's id, and needs no grant.
  const grant = data?.grant ?? (failure && '');
  return (message: Message, fileId: string, variant?: FileVariant) =>
    grant === undefined
      ? undefined
      : serverUrl + attachmentUrl(grant, message, fileId, variant);
}
