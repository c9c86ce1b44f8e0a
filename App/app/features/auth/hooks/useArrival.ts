import { useEffect, useEffectEvent, useState } from 'react';
import { Linking } from 'react-native';

import { useDevice } from '@app/device/Device';
import { useBackButton } from '@app/hooks/useBackButton';

import { type Arrival, readArrival } from '../arrival';
import { mayCarryPasswords } from '../serverAddress';

/** The link that opened the app, or that came later, until it is left. */
export function useArrival(isSignedIn: boolean) {
  const { connection, desk } = useDevice();
  const [arrival, setArrival] = useState<Arrival>();

  function arrive({ serverUrl, link }: Arrival) {
    // Without its link an unsafe address goes to sign-in, which says what is wrong.
    const isSafe = connection.serverUrl || mayCarryPasswords(serverUrl);
    if (link && isSafe) setArrival({ serverUrl, link });
    else if (!isSignedIn) setArrival({ serverUrl });
  }

  const onUrl = useEffectEvent((url?: string | null) => {
    const read = readArrival(url ?? '');
    if (read) arrive(read);
  });
  useEffect(() => {
    if (desk) return desk.watchAddress(url => onUrl(url));
    void Linking.getInitialURL().then(url => onUrl(url));
    const links = Linking.addEventListener('url', ({ url }) => onUrl(url));
    return () => links.remove();
  }, [desk]);

  function leave() {
    if (arrival) desk?.clearAddress();
    setArrival(undefined);
  }

  useBackButton(arrival?.link && leave);

  return { arrival, arrive, leave };
}
