import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiMinusCircleOutline, mdiPlusCircleOutline } from '@mdi/js';

import { type FeedFields, MAX_TAGS } from '@unbolt/data/feeds/schema';

import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import IconButton from '@app/components/IconButton';
import Row from '@app/components/Row';
import type { Form } from '@app/hooks/useForm';

export default function TagFields({ form }: { form: Form<FeedFields> }) {
  const { t } = useTranslation();
  const { tags } = form.values;
  return (
    <>
      {tags.map((tag, index) => (
        <Group key={index}>
          <TextField
            label={t('feeds.tagName')}
            isCode
            autoFocus={!tag.name}
            autoCapitalize="none"
            autoCorrect={false}
            trailing={
              <View style={styles.remove}>
                <IconButton
                  icon={mdiMinusCircleOutline}
                  label={t('feeds.removeTag')}
                  onPress={() =>
                    form.change({ tags: tags.filter(other => other !== tag) })
                  }
                />
              </View>
            }
            {...form.fieldAt<string>(`tags.${index}.name`)}
          />
          <TextField
            label={t('feeds.tagValue')}
            {...form.fieldAt<string>(`tags.${index}.value`)}
          />
        </Group>
      ))}
      <Group footer={t('feeds.tagsHint')}>
        <Row
          label={t('feeds.addTag')}
          icon={mdiPlusCircleOutline}
          ink="accent"
          isDisabled={tags.length >= MAX_TAGS}
          onPress={() =>
            form.change({ tags: [...tags, { name: '', value: '' }] })
          }
        />
      </Group>
    </>
  );
}

const styles = StyleSheet.create({
  // Beside the label and the text together, so that the row stays as high as the others.
  remove: { marginTop: -20 },
});
