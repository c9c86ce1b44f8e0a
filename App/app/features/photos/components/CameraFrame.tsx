import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiCameraOffOutline } from '@mdi/js';

import EmptyState from '@app/components/EmptyState';
import Spinner from '@app/components/Spinner';
import { useNotices } from '@app/data/hooks/useNotices';
import { useDevice } from '@app/device/Device';
import type { CameraProblem } from '@app/device/Scanner';

interface Props<Lens> {
  /** Whose words say what to do without a camera. */
  hints: 'photos' | 'composer';
  lens?: Lens;
  onLens(lens?: Lens): void;
  renderPreview(listeners: {
    onStart(lens: Lens): void;
    onProblem(problem: CameraProblem): void;
  }): ReactNode;
}

/** The live picture, or why there is none. */
export default function CameraFrame<Lens>({
  hints,
  lens,
  onLens,
  renderPreview,
}: Props<Lens>) {
  const { t } = useTranslation();
  const { tellFailure } = useNotices();
  const { openSettings, onPermissionChange } = useDevice().scanner;
  const [problem, setProblem] = useState<CameraProblem>();
  useEffect(
    () =>
      problem
        ? onPermissionChange?.(() => setProblem(undefined))
        : () => onLens(undefined),
    [problem, onPermissionChange, onLens],
  );

  if (!problem) {
    return (
      <>
        <View style={StyleSheet.absoluteFill}>
          {renderPreview({ onStart: onLens, onProblem: setProblem })}
        </View>
        {!lens && <Spinner />}
      </>
    );
  }

  const why = problem === 'denied' && !openSettings ? 'deniedToSite' : problem;
  const remedy =
    why === 'denied'
      ? {
          label: t('scan.openSettings'),
          onPress: () => openSettings?.().catch(tellFailure),
        }
      : { label: t('common.retry'), onPress: () => setProblem(undefined) };
  return (
    <EmptyState
      icon={mdiCameraOffOutline}
      title={t(
        why === 'failed' ? 'photos.cameraFailed' : `scan.noCamera.${why}.title`,
      )}
      hint={t(`${hints}.noCamera.${why}`)}
      actions={[why !== 'insecure' && { ...remedy, isPrimary: true }]}
    />
  );
}
