import { AppState } from 'react-native';
import NetInfo from '@react-native-community/netinfo';
import { getBrand, getModel } from 'react-native-device-info';

import type { Connection } from '@app/device/Connection';

export const connection: Connection = {
  phoneModel: `${getBrand()} ${getModel()}`,
  openSocket: url => new WebSocket(url),

  onChange(listener) {
    const stopWatchingNetwork = NetInfo.addEventListener(() => listener());
    const appState = AppState.addEventListener('change', state => {
      if (state === 'active') listener();
    });
    return () => {
      stopWatchingNetwork();
      appState.remove();
    };
  },
};
