import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Caption from '@app/components/Caption';
import MenuLine from '@app/components/prompts/MenuLine';
import type { OwnMenuProps } from '@app/components/prompts/prompts';
import PullSheet from '@app/components/prompts/PullSheet';
import { GUTTER, RADIUS, usePalette } from '@app/theme';

/** A message's menu on a phone. The actions that have a tone are its labels. */
export default function MessageSheet({ actions, onClose }: OwnMenuProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <PullSheet ground="card" onClose={onClose}>
      <View role="menu">
        {actions.map(
          (action, index) =>
            !action.tone && <MenuLine key={index} {...action} />,
        )}
        <View aria-hidden>
          <Caption text={t('messages.label')} />
        </View>
        <View
          role="group"
          aria-label={t('messages.label')}
          style={styles.labels}
        >
          {actions.map(
            action =>
              action.tone && (
                <MenuLine
                  key={action.label}
                  {...action}
                  style={[
                    styles.label,
                    { backgroundColor: palette.wash[action.tone] },
                  ]}
                />
              ),
          )}
        </View>
      </View>
    </PullSheet>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 4,
  },
  label: {
    flexGrow: 1,
    flexBasis: '45%',
    gap: 6,
    minHeight: 50,
    paddingHorizontal: 10,
    borderRadius: RADIUS,
  },
});
