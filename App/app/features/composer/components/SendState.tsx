import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Bar } from 'react-native-progress';
import { useSelector } from 'react-redux';

import { mdiAlertCircle, mdiClockOutline } from '@mdi/js';

import Button from '@app/components/Button';
import Icon from '@app/components/Icon';
import { usePrompts } from '@app/components/prompts/prompts';
import Text from '@app/components/Text';
import { useFailureText } from '@app/components/useFailureText';
import { useIsOnline } from '@app/data/connectivity';
import type { DataState } from '@app/data/DataStore';
import { useNotices } from '@app/data/hooks/useNotices';
import type { Unsent } from '@app/data/messages/Unsent';
import { useRuntime } from '@app/data/Runtime';
import { usePalette } from '@app/theme';

/** How far a message has gone, with Cancel; or why it has not, with Retry. */
export default function SendState({ unsent }: { unsent: Unsent }) {
  const { t } = useTranslation();
  const { accent, hairline } = usePalette();
  const { workspace } = useRuntime();
  const { confirm } = usePrompts();
  const { tellFailure } = useNotices();
  const word = useFailureText();
  const isOnline = useIsOnline();
  const progress = useSelector(
    ({ sync }: DataState) => sync.sending[unsent.id],
  );
  const discard = () => workspace().messages.discard(unsent).catch(tellFailure);

  async function askToDiscard() {
    const isSure = await confirm({
      title: t('composer.discardTitle'),
      text: t('composer.discardText'),
      action: t('composer.discard'),
      refusal: t('photos.keep'),
      isDestructive: true,
    });
    if (isSure) await discard();
  }

  /** Its words go back into the field. */
  async function cancel() {
    const { drafts, messages } = workspace();
    await messages.discard(unsent);
    await drafts.change(unsent.chatId, ({ text }) => ({
      text: [unsent.text, text].filter(Boolean).join('\n'),
    }));
  }

  if (unsent.failure) {
    return (
      <View style={styles.narrow}>
        <View role="alert" style={styles.reason}>
          <Icon path={mdiAlertCircle} ink="danger" size={18} />
          <Text size="detail" ink="danger" style={styles.shrinks}>
            {t('composer.notSent', { reason: word(unsent.failure) })}
          </Text>
        </View>
        <View style={styles.choices}>
          <Button
            isPlain
            isDestructive
            label={t('composer.discard')}
            onPress={askToDiscard}
          />
          <Button
            isPlain
            isPrimary
            label={t('composer.retry')}
            onPress={() =>
              workspace().messages.retry(unsent).catch(tellFailure)
            }
          />
        </View>
      </View>
    );
  }

  const hasFiles = unsent.files.length > 0;
  const canCancel = progress
    ? progress.stage !== 'posting'
    : hasFiles || !isOnline;
  const waiting = hasFiles ? 'composer.inLine' : 'composer.sending';
  return (
    <View style={styles.line}>
      {progress && hasFiles ? (
        <View style={styles.progress}>
          <Text size="detail" ink="secondary">
            {t(
              progress.stage === 'compressing'
                ? 'composer.compressing'
                : 'photos.sending',
              { percent: progress.percent },
            )}
          </Text>
          <Bar
            progress={progress.percent / 100}
            width={null}
            height={4}
            borderWidth={0}
            animated={false}
            color={accent}
            unfilledColor={hairline}
          />
        </View>
      ) : (
        <View style={[styles.waiting, canCancel && styles.grows]}>
          <Icon path={mdiClockOutline} size={14} />
          <Text size="tiny" ink="secondary" style={styles.shrinks}>
            {t(isOnline ? waiting : 'composer.waitingForSignal')}
          </Text>
        </View>
      )}
      {(canCancel || hasFiles) && (
        <Button
          isPlain
          label={t('common.cancel')}
          isDisabled={!canCancel}
          style={styles.cancel}
          onPress={() => cancel().catch(tellFailure)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  narrow: { maxWidth: 240 },
  reason: { flexDirection: 'row', gap: 6, marginTop: 4 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: 10 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
  },
  progress: { flex: 1, gap: 4 },
  waiting: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  grows: { flexGrow: 1 },
  shrinks: { flexShrink: 1 },
  cancel: { paddingHorizontal: 8, marginRight: -8 },
});
