import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import useLatestCallback from 'use-latest-callback';

import { newId } from '@unbolt/data/records/record';

import type { PreviewProps } from '@app/device/Camera';
import type { CameraProblem } from '@app/device/Scanner';
import type { Shot } from '@app/device/Shot';

import { type Setting, useSetting } from '../Setting';

/** What the camera sees at a zoom, after so many shots. */
export type Scene = (zoom: number, taken: number) => Omit<Shot, 'id'>;

interface Props extends PreviewProps {
  problem: Setting<CameraProblem | undefined>;
  scene: Setting<Scene>;
}

export default function StandInPreview({ zoom, ...props }: Props) {
  const problem = useSetting(props.problem);
  const scene = useSetting(props.scene);
  const [taken, setTaken] = useState(0);
  const view = useMemo(() => scene(zoom, taken), [scene, zoom, taken]);
  const shoot = useLatestCallback(async () => {
    setTaken(taken + 1);
    return { ...view, id: newId() };
  });
  const start = useEffectEvent((why?: CameraProblem) =>
    why ? props.onProblem(why) : props.onStart({ zooms: [0.5, 1, 2], shoot }),
  );
  useEffect(() => start(problem), [problem]);

  return (
    <Image
      source={{ uri: view.uri }}
      resizeMode="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}
