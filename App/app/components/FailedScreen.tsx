import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import FailureView from './FailureView';
import Page from './page/Page';
import Sheet from './page/Sheet';
import { useIsInSheet } from './useIsInSheet';

/** Stands in for a page, a pane or a sheet, and is left in the same way as it. */
export default function FailedScreen(
  props: ComponentProps<typeof FailureView>,
) {
  const { t } = useTranslation();
  const failure = <FailureView {...props} />;
  return useIsInSheet() ? (
    <Sheet title={t('common.notOpened')} exitLabel={t('common.close')}>
      {failure}
    </Sheet>
  ) : (
    <Page title="">{failure}</Page>
  );
}
