import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { ThemeProvider } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';

import { mdiFlashlight, mdiFlashlightOff } from '@mdi/js';

import Group from '@app/components/Group';
import IconButton from '@app/components/IconButton';
import Spinner from '@app/components/Spinner';
import Text from '@app/components/Text';
import { useDevice } from '@app/device/Device';
import type { CameraProblem, ViewfinderProps } from '@app/device/Scanner';
import { RADIUS, TARGET, themes } from '@app/theme';

import NoCamera from './NoCamera';

interface Props extends Pick<ViewfinderProps, 'onFrame'> {
  height: number;
  hint: string;
}

interface CameraState extends Pick<ViewfinderProps, 'torch'> {
  started?: { hasTorch: boolean };
  problem?: CameraProblem;
}

const CORNERS =
  'M2 22V10a8 8 0 018-8h12M118 2h12a8 8 0 018 8v12M138 78v12a8 8 0 01-8 8h-12M22 98H10a8 8 0 01-8-8V78';

// What lies over the picture is light on dark in either theme.
const { palette } = themes.dark;

export default function LiveCamera({ height, hint, onFrame }: Props) {
  const { t } = useTranslation();
  const { Viewfinder, onPermissionChange } = useDevice().scanner;
  const [{ started, torch, problem }, setState] = useState<CameraState>({});
  // Listens from the start, or a grant just after the refusal would go unheard.
  useEffect(
    () => onPermissionChange?.(() => setState(now => (now.problem ? {} : now))),
    [onPermissionChange],
  );

  if (problem) {
    return (
      <Group>
        <NoCamera problem={problem} onRetry={() => setState({})} />
      </Group>
    );
  }
  const isLit = torch === 'on';
  return (
    <ThemeProvider theme={themes.dark}>
      <View style={[styles.camera, { height }]}>
        <Viewfinder
          torch={torch}
          onStart={camera => setState({ started: camera, torch })}
          onFrame={onFrame}
          onProblem={why => setState({ problem: why })}
        />
        <View style={styles.overlay}>
          {started ? (
            <>
              <Svg width="72%" height="50%" viewBox="0 0 140 100" aria-hidden>
                <Path
                  d={CORNERS}
                  fill="none"
                  stroke={palette.text}
                  strokeWidth={2}
                  strokeLinecap="round"
                />
              </Svg>
              <Text size="detail" style={styles.hint}>
                {hint}
              </Text>
            </>
          ) : (
            <Spinner />
          )}
        </View>
        {started?.hasTorch && (
          <View style={[styles.torch, isLit && styles.lit]}>
            <IconButton
              icon={isLit ? mdiFlashlightOff : mdiFlashlight}
              ink={isLit ? 'onAccent' : 'text'}
              label={t(isLit ? 'scan.torchOff' : 'scan.torchOn')}
              onPress={() => setState({ started, torch: isLit ? 'off' : 'on' })}
            />
          </View>
        )}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  camera: {
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: palette.card,
  },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  hint: {
    position: 'absolute',
    bottom: 12,
    maxWidth: '92%',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADIUS,
    textAlign: 'center',
    backgroundColor: palette.scrim,
  },
  torch: {
    position: 'absolute',
    top: 12,
    right: 12,
    borderRadius: TARGET / 2,
    backgroundColor: palette.scrim,
  },
  lit: { backgroundColor: palette.text },
});
