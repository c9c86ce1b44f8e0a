import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiCameraOutline } from '@mdi/js';

import { offered } from '@app/components/Action';
import Button from '@app/components/Button';
import { useIsWide } from '@app/components/page/exit';
import { useIsNew } from '@app/hooks/doubleTap';
import { useAsk } from '@app/hooks/useAsk';
import { GUTTER, usePalette } from '@app/theme';

import { stages } from '../Draft';
import type { PartForm } from '../hooks/usePartForm';

interface Props {
  form: PartForm;
  /** A scanned tag has yet to reach the form. */
  isBusy: boolean;
  /** Above the buttons, in view however far the form is scrolled. */
  children: ReactNode;
}

/** The next step is always under the same thumb: shoot, go on, save. */
export default function StageButtons({ form, isBusy, children }: Props) {
  const { t } = useTranslation();
  const { page, hairline } = usePalette();
  const ask = useAsk();
  const isWide = useIsWide();
  const { stage, shots } = form.values;
  const following = isWide ? undefined : stages[stages.indexOf(stage) + 1];
  const isHeld = useIsNew(following ? 'going on' : 'saving');

  const save = { label: t('intakes.savePart'), isBusy, onPress: form.submit };
  const next = following && {
    label: t('intakes.next'),
    onPress: () => form.change({ stage: following }),
  };
  const shoot = {
    label: t('intakes.shoot'),
    icon: mdiCameraOutline,
    async onPress() {
      const taken = await ask('Camera', {});
      if (taken?.length) form.change({ shots: taken, stage: 'identify' });
    },
  };
  const buttons = offered(
    next && stage === 'photos' && shots.length === 0
      ? [{ ...next, label: t('intakes.skip') }, shoot]
      : [save, next],
  );

  return (
    <View
      style={[styles.bar, { backgroundColor: page, borderColor: hairline }]}
    >
      <View style={[styles.content, isWide && styles.onDesk]}>
        {children}
        <View style={styles.row}>
          {buttons.map((action, index) => (
            <Button
              key={action.label}
              {...action}
              isPrimary={index === buttons.length - 1}
              isHeld={isHeld}
              style={styles.button}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  content: { gap: 10, paddingHorizontal: GUTTER, paddingVertical: 10 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  onDesk: {
    alignSelf: 'flex-end',
    width: '50%',
    paddingLeft: 6,
    paddingRight: 24,
  },
  button: { flexGrow: 1, minWidth: '42%' },
});
