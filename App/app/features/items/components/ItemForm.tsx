import { useTranslation } from 'react-i18next';

import * as z from 'zod';

import { blankItemFields } from '@unbolt/data/items/blank';
import {
  type Item,
  type ItemFields,
  itemFields,
  itemSchema,
} from '@unbolt/data/items/schema';

import ChoiceField from '@app/components/form/ChoiceField';
import FormSheet from '@app/components/form/FormSheet';
import ListField from '@app/components/form/ListField';
import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import Columns from '@app/components/page/Columns';
import Row from '@app/components/Row';
import { useCan } from '@app/data/session/member';
import DonorField from '@app/features/donors/components/DonorField';
import PartNumberField from '@app/features/suggestions/components/PartNumberField';
import { useSuggestedParts } from '@app/features/suggestions/hooks/useSuggestedParts';
import PlaceFields from '@app/features/warehouses/components/PlaceFields';
import { useEditor } from '@app/hooks/useEditor';

import { useItemOptions } from '../hooks/useItemOptions';
import ArticleField from './ArticleField';
import PriceFields from './PriceFields';

interface Props {
  title: string;
  item: Item | undefined;
  preset: Partial<ItemFields>;
  onSaved(item: Item): void;
}

type Values = ItemFields & { article?: string };
type Labelled = Exclude<keyof ItemFields, 'donorId' | 'shelfId'>;

const blank: Values = { ...blankItemFields, warehouseId: '' };

export default function ItemForm({ title, item, preset, onSaved }: Props) {
  const { t } = useTranslation();
  const options = useItemOptions();
  const hasDonors = useCan('donors.read');
  const form = useEditor('saveItem', {
    fields: {
      ...itemFields,
      // Only a new card takes one. A queued card's may still be empty.
      article: item ? z.string() : itemSchema.shape.article.optional(),
    },
    record: item,
    blank,
    preset,
    onSaved,
  });
  const suggested = useSuggestedParts(form.values.donorId);
  const field = <Name extends Labelled>(name: Name) => ({
    label: t(`items.fields.${name as Labelled}`),
    ...form.field(name),
  });

  return (
    <FormSheet title={title} form={form} size="wide">
      <Columns>
        <>
          <Group caption={t('items.part')}>
            <TextField {...field('name')} autoFocus={!item} />
            {item ? (
              <Row
                label={t('items.fields.article')}
                value={item.article || t('items.articlePending')}
                isCode={Boolean(item.article)}
              />
            ) : (
              <ArticleField {...form.field('article')} />
            )}
            {hasDonors && <DonorField {...form.field('donorId')} />}
            <ChoiceField {...field('condition')} options={options.condition} />
            <ChoiceField {...field('side')} options={options.side} none />
            <ChoiceField
              {...field('frontRear')}
              options={options.frontRear}
              none
            />
          </Group>
          <PlaceFields
            warehouse={form.field('warehouseId')}
            shelf={form.field('shelfId')}
          />
          <Group caption={t('items.numbers')}>
            <PartNumberField
              {...form.field('oemNumber')}
              parts={suggested}
              part={form.values}
            />
            <ListField
              {...field('crossNumbers')}
              isCode
              placeholder={t('items.oneALine')}
            />
            <TextField {...field('maker')} />
            <TextField {...field('marking')} isCode />
          </Group>
        </>
        <>
          <PriceFields form={form} />
          <Group caption={t('items.listing')}>
            <ListField
              {...field('applicability')}
              placeholder={t('items.oneALine')}
            />
            <TextField {...field('textBlock')} multiline />
            <TextField {...field('exportGroup')} />
          </Group>
        </>
      </Columns>
    </FormSheet>
  );
}
