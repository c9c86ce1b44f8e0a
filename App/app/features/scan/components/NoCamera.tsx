import { useTranslation } from 'react-i18next';

import { mdiCameraOffOutline } from '@mdi/js';

import EmptyState from '@app/components/EmptyState';
import Group from '@app/components/Group';
import { useNotices } from '@app/data/hooks/useNotices';
import { useDevice } from '@app/device/Device';
import type { CameraProblem } from '@app/device/Scanner';

interface Props {
  why: CameraProblem;
  onRetry(): void;
}

export default function NoCamera({ why, onRetry }: Props) {
  const { t } = useTranslation();
  const { openSettings } = useDevice().scanner;
  const { tellFailure } = useNotices();
  const reason = why === 'denied' && !openSettings ? 'deniedToSite' : why;
  return (
    <Group>
      <EmptyState
        icon={mdiCameraOffOutline}
        title={t(`scan.noCamera.${reason}.title`)}
        hint={t(`scan.noCamera.${reason}.hint`)}
        actions={[
          reason === 'denied'
            ? {
                label: t('scan.openSettings'),
                isPrimary: true,
                onPress: () => openSettings?.().catch(tellFailure),
              }
            : reason !== 'insecure' && {
                label: t('common.retry'),
                isPrimary: true,
                onPress: onRetry,
              },
        ]}
      />
    </Group>
  );
}
