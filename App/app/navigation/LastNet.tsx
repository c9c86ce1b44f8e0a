import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { mdiAlertCircleOutline } from '@mdi/js';

import EmptyState from '@app/components/EmptyState';
import { useDevice } from '@app/device/Device';
import { usePalette } from '@app/theme';

/** Catches what no screen's net can: a crash in the navigation or before sign-in, or their code not arriving. */
export default function LastNet({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { page } = usePalette();
  const { connection, crashReports, desk } = useDevice();

  function renderWayBack({ resetErrorBoundary }: FallbackProps) {
    // A browser asks again for code that did not arrive only after a reload.
    const restart = connection.releases?.reload ?? resetErrorBoundary;
    return (
      <View role="main" style={[styles.page, { backgroundColor: page }]}>
        <EmptyState
          icon={mdiAlertCircleOutline}
          title={t('problems.unexpected')}
          hint={t('common.savedWorkIsSafe')}
          actions={[
            {
              label: t('common.retry'),
              isPrimary: true,
              onPress: () => restart(),
            },
            desk && {
              label: t('common.goHome'),
              onPress() {
                desk.clearAddress();
                restart();
              },
            },
          ]}
        />
      </View>
    );
  }

  return (
    <ErrorBoundary
      onError={error => crashReports?.record(error)}
      fallbackRender={renderWayBack}
    >
      {children}
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center' },
});
