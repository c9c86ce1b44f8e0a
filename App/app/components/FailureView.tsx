import { useTranslation } from 'react-i18next';

import { mdiAlertCircleOutline, mdiCloudOffOutline } from '@mdi/js';

import { type Failure, isUndecided } from '@app/data/Failure';

import EmptyState from './EmptyState';
import { useFailureText } from './useFailureText';

interface Props {
  failure: Failure;
  onRetry?(): void;
}

export default function FailureView({ failure, onRetry }: Props) {
  const { t } = useTranslation();
  const word = useFailureText();
  // Only a mistyped link has an id that is not one.
  const isBadLink = failure.errors?.some(({ field }) => field === 'id');
  return (
    <EmptyState
      icon={
        failure.code === 'offline' ? mdiCloudOffOutline : mdiAlertCircleOutline
      }
      title={word(isBadLink ? { code: 'not_found' } : failure)}
      actions={[
        onRetry &&
          isUndecided(failure) && {
            label: t('common.retry'),
            onPress: () => onRetry(),
          },
      ]}
    />
  );
}
