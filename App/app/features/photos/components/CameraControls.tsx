import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Action } from '@app/components/Action';
import Icon from '@app/components/Icon';
import Text from '@app/components/Text';
import Touchable from '@app/components/Touchable';
import { useDevice } from '@app/device/Device';
import { TARGET, themes } from '@app/theme';

import Upright from './Upright';

interface Props {
  zooms: number[];
  zoom: number;
  onZoom(zoom: number): void;
  /** Absent while there is no picture. */
  onShoot?(): void;
  actions: (Action & { icon: string })[];
}

const { palette } = themes.dark;
const SHUTTER = 76;

export default function CameraControls({
  zooms,
  zoom,
  onZoom,
  onShoot,
  actions,
}: Props) {
  const { t } = useTranslation();
  const { onTurn } = useDevice().camera;
  const [degrees, setDegrees] = useState(0);
  useEffect(() => onTurn(setDegrees), [onTurn]);

  return (
    <View style={styles.row}>
      <View
        role="radiogroup"
        aria-label={t('photos.zoom')}
        style={[styles.side, styles.zooms]}
      >
        {zooms.map(times => (
          <Touchable
            key={times}
            role="radio"
            aria-checked={times === zoom}
            style={[styles.round, times === zoom && styles.raised]}
            onPress={() => onZoom(times)}
          >
            <Upright degrees={degrees}>
              <Text
                size="detail"
                weight="bold"
                ink={times === zoom ? 'waiting' : 'text'}
                maxFontSizeMultiplier={1.2}
              >
                {t('photos.times', { times })}
              </Text>
            </Upright>
          </Touchable>
        ))}
      </View>
      <Touchable
        aria-label={t('photos.shoot')}
        isDisabled={!onShoot}
        style={[styles.shutter, !onShoot && styles.disabled]}
        onPress={() => onShoot?.()}
      >
        <View style={styles.disc} />
      </Touchable>
      <View style={[styles.side, styles.actions]}>
        {actions.map(({ label, icon, isPrimary, isBusy, onPress }) => (
          <Touchable
            key={label}
            aria-label={label}
            isDisabled={isBusy}
            style={[
              styles.round,
              styles.action,
              isPrimary ? styles.primary : styles.raised,
              isBusy && styles.disabled,
            ]}
            onPress={onPress}
          >
            <Upright degrees={degrees}>
              <Icon path={icon} ink={isPrimary ? 'onAccent' : 'text'} />
            </Upright>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, flexDirection: 'row' },
  zooms: { minWidth: TARGET * 3, justifyContent: 'center' },
  actions: { justifyContent: 'space-evenly' },
  round: {
    width: TARGET,
    height: TARGET,
    borderRadius: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  action: { width: 48, height: 48 },
  raised: { backgroundColor: palette.well },
  primary: { backgroundColor: palette.accent },
  shutter: {
    width: SHUTTER,
    height: SHUTTER,
    padding: 4,
    borderRadius: SHUTTER,
    borderWidth: 3,
    borderColor: palette.text,
  },
  disc: { flex: 1, borderRadius: SHUTTER, backgroundColor: palette.text },
  disabled: { opacity: 0.4 },
});
