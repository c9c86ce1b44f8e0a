import { useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import App from '@app/App';

import { scheduleBackgroundWork } from './background';
import { phone } from './phone';
import { withoutData } from './withoutData';

/** React hands an error that no screen caught straight to the native crash report. */
function crashWithoutData({ error }: FallbackProps): never {
  throw phone.crashReports ? withoutData(error) : error;
}

export default function PhoneApp() {
  useEffect(() => scheduleBackgroundWork(), []);
  return (
    <ErrorBoundary fallbackRender={crashWithoutData}>
      <App device={phone} />
    </ErrorBoundary>
  );
}
