import { useTranslation } from 'react-i18next';

import {
  ARTICLE_SLOT,
  blankFeed,
  type Feed,
  feedFaults,
  type FeedFields,
  feedFields,
} from '@unbolt/data/feeds/schema';

import ChoiceField from '@app/components/form/ChoiceField';
import FormSheet from '@app/components/form/FormSheet';
import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import { optionsOf } from '@app/components/prompts/useChoiceMenu';
import { useEditor } from '@app/hooks/useEditor';

import { feedTitle, groupTitle } from '../feedWords';
import TagFields from './TagFields';

interface Props {
  feed: Feed | undefined;
  preset: Partial<FeedFields>;
  groups: string[];
  onSaved(feed: Feed): void;
}

export default function FeedForm({ feed, preset, groups, onSaved }: Props) {
  const { t } = useTranslation();
  const form = useEditor('saveFeed', {
    fields: feedFields,
    record: feed,
    blank: blankFeed,
    preset,
    moreFaults: feedFaults,
    onSaved,
  });
  const { marketplace, exportGroup } = form.values;
  const names = [null, '', ...groups, exportGroup];
  const field = (name: 'address' | 'sparePartType' | 'partUrl') => ({
    label: t(`feeds.fields.${name}`),
    ...form.field(name),
  });

  return (
    <FormSheet
      title={feedTitle(form.values, t)}
      form={form}
      submitLabel={feed ? undefined : t('common.create')}
      needsConnection
    >
      <Group footer={t('feeds.groupHint')}>
        <ChoiceField
          label={t('feeds.fields.exportGroup')}
          options={optionsOf([...new Set(names)], name => groupTitle(name, t))}
          {...form.field('exportGroup')}
        />
      </Group>
      {marketplace === 'avito' && (
        <>
          <Group footer={t('feeds.avitoHint')}>
            <TextField {...field('address')} />
            <TextField {...field('sparePartType')} />
          </Group>
          <TagFields form={form} />
        </>
      )}
      {marketplace === 'yandex' && (
        <Group footer={t('feeds.partUrlHint', { slot: ARTICLE_SLOT })}>
          <TextField
            placeholder="https://"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            {...field('partUrl')}
          />
        </Group>
      )}
    </FormSheet>
  );
}
