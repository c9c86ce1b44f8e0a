import type { ReactNode } from 'react';
import { useRoute } from '@react-navigation/native';
import { ErrorBoundary } from 'react-error-boundary';

import { useDevice } from '@app/device/Device';

import FailedScreen from './FailedScreen';

/** Keeps a crash to one screen or pane. New parameters give it another try. */
export default function CrashNet({ children }: { children: ReactNode }) {
  const { crashReports } = useDevice();
  const { params } = useRoute();
  return (
    <ErrorBoundary
      resetKeys={[params]}
      onError={error => crashReports?.record(error)}
      fallbackRender={({ resetErrorBoundary }) => (
        <FailedScreen
          failure={{ code: 'unexpected' }}
          onRetry={resetErrorBoundary}
        />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
