import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Spinner from '@app/components/Spinner';
import { useDevice } from '@app/device/Device';
import type { CameraProblem } from '@app/device/Scanner';
import NoCamera from '@app/features/scan/components/NoCamera';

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
  const { onPermissionChange } = useDevice().scanner;
  const [problem, setProblem] = useState<CameraProblem>();
  useEffect(
    () =>
      problem
        ? onPermissionChange?.(() => setProblem(undefined))
        : () => onLens(undefined),
    [problem, onPermissionChange, onLens],
  );

  return problem ? (
    <NoCamera
      problem={problem}
      hints={hints}
      onRetry={() => setProblem(undefined)}
    />
  ) : (
    <>
      <View style={StyleSheet.absoluteFill}>
        {renderPreview({ onStart: onLens, onProblem: setProblem })}
      </View>
      {!lens && <Spinner />}
    </>
  );
}
