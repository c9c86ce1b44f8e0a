import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

import Text from '@app/components/Text';
import type { CameraProblem, ViewfinderProps } from '@app/device/Scanner';

import { type Setting, useSetting } from '../Setting';

interface Props extends ViewfinderProps {
  problem: Setting<CameraProblem | undefined>;
  tagInView: Setting<string>;
}

const FRAME_MS = 100;

export default function StandInViewfinder(props: Props) {
  const problem = useSetting(props.problem);
  const tag = useSetting(props.tagInView);
  const onStart = useEffectEvent(props.onStart);
  const onProblem = useEffectEvent(props.onProblem);
  const showFrame = useEffectEvent(() => props.onFrame(tag ? [tag] : []));

  useEffect(() => {
    if (problem) return void onProblem(problem);
    onStart({ hasTorch: true });
    const frames = setInterval(() => showFrame(), FRAME_MS);
    return () => clearInterval(frames);
  }, [problem]);

  const facts = ['Stand-in camera', props.torch === 'on' && 'torch on', tag];
  return (
    <Text size="detail" ink="secondary" style={styles.facts}>
      {facts.filter(Boolean).join(' · ')}
    </Text>
  );
}

const styles = StyleSheet.create({ facts: { padding: 16 } });
