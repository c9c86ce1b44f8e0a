import { useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@app/device/Device';
import { useIsInFront } from '@app/hooks/useIsInFront';

import { Sightings } from '../Sightings';
import LiveCamera from './LiveCamera';

interface Props {
  height: number;
  /** Leaves the haptic to `onCode`, which knows the scan's result. */
  isQuiet?: boolean;
  /** Once for each tag that comes into view. */
  onCode(code: string): unknown;
}

/** Scans for as long as its screen is in front, and lets the camera go otherwise. */
export default function TagCamera({ height, isQuiet, onCode }: Props) {
  const { t } = useTranslation();
  const { buzz } = useDevice();
  // Outlives the camera, so that coming back from a card does not open it again.
  const [sightings] = useState(() => new Sightings());
  const [isTagInView, setIsTagInView] = useState(false);

  function readFrame(codes: string[]) {
    for (const code of sightings.see(codes, Date.now())) {
      if (!isQuiet) buzz('good');
      onCode(code);
    }
    setIsTagInView(!sightings.isEmpty);
  }

  return useIsInFront() ? (
    <LiveCamera
      height={height}
      hint={t(isTagInView ? 'scan.read' : 'scan.aim')}
      onFrame={readFrame}
    />
  ) : (
    <View style={{ height }} />
  );
}
