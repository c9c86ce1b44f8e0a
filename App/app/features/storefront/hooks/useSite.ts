import { useSelector } from 'react-redux';

import { useRead } from '@app/data/hooks/useRead';
import { selectSession } from '@app/data/session/slice';
import { isLoopback } from '@app/features/auth/serverAddress';

/** A server that was told no public address knows only its local one, so this device's is used. */
export function useSite() {
  const { data: site, ...read } = useRead('getSite', {});
  const { serverUrl } = useSelector(selectSession);
  const isLocal = site && isLoopback(site.origin);
  return { ...read, data: isLocal ? { ...site, origin: serverUrl } : site };
}
