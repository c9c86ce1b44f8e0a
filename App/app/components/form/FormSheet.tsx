import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiCloudOffOutline } from '@mdi/js';

import { useIsOnline } from '@app/data/connectivity';
import { useDevice } from '@app/device/Device';
import type { Form } from '@app/hooks/useForm';
import { GUTTER } from '@app/theme';

import Banner from '../Banner';
import FailureBanner from '../FailureBanner';
import Sheet, { type SheetProps } from '../page/Sheet';
import SheetBody from '../page/SheetBody';
import { usePrompts } from '../prompts/prompts';

interface Props<Values extends object> extends Omit<SheetProps, 'action'> {
  form: Form<Values>;
  /** "Save" by default. */
  submitLabel?: string;
  isDisabled?: boolean;
  /** Its command is not one that queues. */
  needsConnection?: boolean;
  /** Nothing of worth is typed here, so leaving asks no question. */
  isThrowaway?: boolean;
}

/** An editor. Enter never saves it, since a hand scanner ends each code with one. */
export default function FormSheet<Values extends object>({
  form,
  submitLabel,
  isDisabled,
  needsConnection,
  isThrowaway,
  children,
  ...sheet
}: Props<Values>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = usePrompts();
  const { desk } = useDevice();
  const isCutOff = !useIsOnline() && needsConnection;
  const isGuarded = form.isDirty && !isThrowaway;

  useEffect(
    () => (isGuarded ? desk?.askBeforeLeaving() : undefined),
    [desk, isGuarded],
  );
  usePreventRemove(isGuarded, async ({ data }) => {
    const mayLeave =
      form.isSaving.current ||
      (await confirm({
        title: t('common.discardTitle'),
        text: t('common.discardText'),
        action: t('common.discard'),
        refusal: t('common.keepEditing'),
        isDestructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return (
    <Sheet
      {...sheet}
      action={{
        label: submitLabel ?? t('common.save'),
        onPress: form.submit,
        isBusy: form.isSubmitting,
        isDisabled: isDisabled || isCutOff,
      }}
    >
      {isCutOff && (
        <View style={styles.failure}>
          <Banner
            tone="waiting"
            icon={mdiCloudOffOutline}
            title={t('sync.noConnection')}
            text={t('sync.needsConnection')}
          />
        </View>
      )}
      {form.failure && !isCutOff && (
        <View style={styles.failure}>
          <FailureBanner failure={form.failure} />
        </View>
      )}
      <SheetBody>{children}</SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  failure: { paddingHorizontal: GUTTER, paddingTop: 12 },
});
