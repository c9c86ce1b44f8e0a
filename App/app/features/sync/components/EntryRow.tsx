import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Button from '@app/components/Button';
import { usePrompts } from '@app/components/prompts/prompts';
import Row from '@app/components/Row';
import Text from '@app/components/Text';
import { useFailureText } from '@app/components/useFailureText';
import { useNotices } from '@app/data/hooks/useNotices';
import { dependentsOf, type Entry } from '@app/data/outbox/entries';
import { useRuntime } from '@app/data/Runtime';
import { selectUnsent } from '@app/data/syncStatus';
import { useFormat } from '@app/hooks/useFormat';
import { GUTTER } from '@app/theme';

import { useEntryView } from '../hooks/useEntryView';
import { useFieldLabel } from '../hooks/useFieldLabel';

/** A queued write. A refused one says why, and what can be done about it. */
export default function EntryRow({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const { workspace } = useRuntime();
  const { confirm } = usePrompts();
  const { tellFailure } = useNotices();
  const format = useFormat();
  const word = useFailureText();
  const { what, open, edit } = useEntryView(entry);

  const total = dependentsOf(useSelector(selectUnsent), entry).length;
  const labelOf = useFieldLabel(entry);
  const changed = entry.isNew
    ? ''
    : Object.keys(entry.patch).flatMap(labelOf).join(', ');
  const faulty = entry.refusal?.errors?.flatMap(({ field }) => labelOf(field));

  async function discard() {
    const isSure = await confirm({
      title: t('sync.discardTitle'),
      text: [
        t(entry.isNew ? 'sync.discardNewText' : 'sync.discardText'),
        total > 0 && t('sync.discardNeededText', { total }),
      ]
        .filter(Boolean)
        .join(' '),
      action: t('sync.discard'),
      isDestructive: true,
    });
    if (isSure) await workspace().discard(entry).catch(tellFailure);
  }

  return (
    <View>
      <Row
        label={entry.title || what}
        detail={[what, changed, format.moment(entry.queuedAt)]
          .filter(Boolean)
          .join(' · ')}
        onPress={open}
      />
      {entry.refusal && (
        <>
          <Text size="detail" ink="danger" style={styles.reason}>
            {[faulty?.join(', '), word(entry.refusal)]
              .filter(Boolean)
              .join(': ')}
          </Text>
          <View style={styles.buttons}>
            <Button isPlain label={t('common.edit')} onPress={edit} />
            <Button
              isPlain
              label={t('sync.retry')}
              onPress={() => workspace().outbox.retry(entry).catch(tellFailure)}
            />
            <Button
              isPlain
              isDestructive
              label={t('sync.discard')}
              onPress={discard}
            />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  reason: { paddingHorizontal: GUTTER },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 2 },
});
