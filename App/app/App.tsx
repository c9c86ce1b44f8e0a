import { useEffect, useState } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import NoticeBar from '@app/components/NoticeBar';
import { RuntimeContext } from '@app/data/Runtime';
import { type Device, DeviceContext } from '@app/device/Device';
import Preferences from '@app/features/settings/components/Preferences';
import LastNet from '@app/navigation/LastNet';
import SessionGate from '@app/navigation/SessionGate';
import { createRuntime } from '@app/redux/createRuntime';

export default function App({ device }: { device: Device }) {
  const [runtime] = useState(() => createRuntime(device));
  useEffect(() => runtime.start(), [runtime]);

  return (
    <DeviceContext value={device}>
      <RuntimeContext value={runtime}>
        <Provider store={runtime.store}>
          <PersistGate persistor={runtime.persistor}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <Preferences>
                <LastNet>
                  <SessionGate saveState={runtime.persistor.flush} />
                </LastNet>
                <NoticeBar />
              </Preferences>
            </SafeAreaProvider>
          </PersistGate>
        </Provider>
      </RuntimeContext>
    </DeviceContext>
  );
}
