import { useTranslation } from 'react-i18next';

import { mdiCameraOffOutline } from '@mdi/js';

import EmptyState from '@app/components/EmptyState';
import { useNotices } from '@app/data/hooks/useNotices';
import { useDevice } from '@app/device/Device';
import type { CameraProblem } from '@app/device/Scanner';

interface Props {
  problem: CameraProblem;
  /** Whose words say what to do without a camera. By default the scanner's. */
  hints?: 'photos' | 'composer';
  onRetry(): void;
}

export default function NoCamera({ problem, hints, onRetry }: Props) {
  const { t } = useTranslation();
  const { openSettings } = useDevice().scanner;
  const { tellFailure } = useNotices();
  const why = problem === 'denied' && !openSettings ? 'deniedToSite' : problem;
  const remedy =
    why === 'denied'
      ? {
          label: t('scan.openSettings'),
          onPress: () => openSettings?.().catch(tellFailure),
        }
      : { label: t('common.retry'), onPress: onRetry };

  return (
    <EmptyState
      icon={mdiCameraOffOutline}
      title={t(
        hints && why === 'failed'
          ? 'photos.cameraFailed'
          : `scan.noCamera.${why}.title`,
      )}
      hint={t(hints ? `${hints}.noCamera.${why}` : `scan.noCamera.${why}.hint`)}
      actions={[why !== 'insecure' && { ...remedy, isPrimary: true }]}
    />
  );
}
