import type { ReactNode } from 'react';
import {
  type GestureResponderEvent,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useTranslation } from 'react-i18next';

import Touchable from '@app/components/Touchable';
import type { FileFacts } from '@app/data/messages/Unsent';

import { useMeasure } from '../hooks/useMeasure';
import FileLine from './FileLine';
import MediaTile from './MediaTile';

interface Props<File> {
  files: readonly File[];
  pictureOf(file: File): string | undefined;
  busyId?: string;
  onOpen?(file: File): unknown;
  onMenu?(event: GestureResponderEvent): void;
}

const GAP = 4;
export const GRID_WIDTH = 300;
/** What a narrow screen gives to a bubble's margins and padding. */
const AROUND = 92;

export const isPictured = ({ type }: FileFacts) =>
  type === 'photo' || type === 'video';

/** A message's pictures, two abreast, and then its other files. */
export default function FileGrid<File extends FileFacts>({
  files,
  pictureOf,
  busyId,
  onOpen,
  onMenu,
}: Props<File>) {
  const { t } = useTranslation();
  const measure = useMeasure();
  const room = Math.min(GRID_WIDTH, useWindowDimensions().width - AROUND);
  const half = Math.floor((room - GAP) / 2);
  const width = 2 * half + GAP;
  const pictured = files.filter(isPictured);

  /** A lone picture keeps its shape, within reason. */
  function frameOf(file: File, at: number) {
    if (pictured.length > 1) {
      const isWide = at === 0 && pictured.length % 2 === 1;
      return { width: isWide ? width : half, height: half };
    }
    const shape = (file.height ?? 9) / (file.width ?? 16);
    return {
      width,
      height: Math.round(width * Math.min(1.25, Math.max(0.5, shape))),
    };
  }

  const cell = (file: File, content: ReactNode) => {
    const style = [styles.cell, !isPictured(file) && styles.line];
    const action = t(`attachments.open.${file.type}`, { name: file.name });
    return onOpen ? (
      <Touchable
        key={file.id}
        aria-label={[action, measure(file)].filter(Boolean).join(', ')}
        style={style}
        onPress={() => onOpen(file)}
        onMenu={onMenu}
      >
        {content}
      </Touchable>
    ) : (
      <View key={file.id} style={style}>
        {content}
      </View>
    );
  };

  return (
    <View style={[styles.grid, { width }]}>
      {pictured.map((file, at) =>
        cell(
          file,
          <MediaTile
            file={file}
            uri={pictureOf(file)}
            frame={frameOf(file, at)}
            isPlayable={Boolean(onOpen)}
          />,
        ),
      )}
      {files
        .filter(file => !isPictured(file))
        .map(file =>
          cell(file, <FileLine file={file} isBusy={file.id === busyId} />),
        )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP, marginVertical: 3 },
  cell: { borderRadius: 8 },
  line: { width: '100%', paddingVertical: 2 },
});
