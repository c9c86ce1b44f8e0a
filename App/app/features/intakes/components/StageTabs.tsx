import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiCheckCircle, mdiCircleOutline } from '@mdi/js';

import Icon from '@app/components/Icon';
import Text from '@app/components/Text';
import Touchable from '@app/components/Touchable';
import { useRead } from '@app/data/hooks/useRead';
import { useFormat } from '@app/hooks/useFormat';
import { useIsLargeText } from '@app/hooks/useIsLargeText';
import { RADIUS, usePalette } from '@app/theme';

import { type Draft, type Stage, stages } from '../Draft';

interface Props {
  draft: Draft;
  onOpen(stage: Stage): void;
}

/** Each stage shows what it holds, so that a part can be saved without opening them all. */
export default function StageTabs({ draft, onOpen }: Props) {
  const { t } = useTranslation();
  const { card, wash } = usePalette();
  const isLargeText = useIsLargeText();
  const { money } = useFormat();
  const { shots, name, price, shelfId } = draft;
  const shelf = useRead('getShelf', shelfId ? { id: shelfId } : null).data;
  const held = {
    photos: shots.length,
    identify: name.trim(),
    price: price > 0 && money(price),
    shelve: shelf?.code,
  };

  return (
    <View role="tablist" style={[styles.tabs, { backgroundColor: card }]}>
      {stages.map(stage => {
        const isOpen = stage === draft.stage;
        return (
          <Touchable
            key={stage}
            role="tab"
            aria-selected={isOpen}
            onPress={() => onOpen(stage)}
            style={[
              styles.tab,
              isLargeText && styles.half,
              isOpen && { backgroundColor: wash.accent },
            ]}
          >
            <Icon
              path={held[stage] ? mdiCheckCircle : mdiCircleOutline}
              ink={held[stage] ? 'good' : 'secondary'}
              size={20}
            />
            <Text size="detail" weight={isOpen ? 'bold' : 'medium'}>
              {t(`intakes.stages.${stage}`)}
            </Text>
            <Text size="tiny" ink="secondary" numberOfLines={1}>
              {held[stage] || '\u00a0'}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 4,
    borderRadius: RADIUS,
  },
  half: { minWidth: '45%' },
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 6,
    borderRadius: RADIUS - 4,
  },
});
