import { useTranslation } from 'react-i18next';

import { mdiCheck, mdiPrinterOutline, mdiWarehouse } from '@mdi/js';
import * as z from 'zod';

import {
  LABELS_PER_SHEET,
  MAX_LABELS,
  tagCountField,
} from '@unbolt/data/labels/schema';

import Figures from '@app/components/Figures';
import NumberField from '@app/components/form/NumberField';
import Group from '@app/components/Group';
import Columns from '@app/components/page/Columns';
import Page from '@app/components/page/Page';
import Pending from '@app/components/Pending';
import Row from '@app/components/Row';
import { useRead } from '@app/data/hooks/useRead';
import { useWarehouses } from '@app/features/warehouses/hooks/useWarehouses';
import { useAsk } from '@app/hooks/useAsk';
import { useForm } from '@app/hooks/useForm';
import { useIsDesk } from '@app/hooks/useIsDesk';

import LabelSample from '../components/LabelSample';
import { SAMPLE_TAG } from '../hooks/useLabel';

const tagsSchema = z.object({ count: tagCountField });

export default function LabelsScreen() {
  const { t } = useTranslation();
  const ask = useAsk();
  const unprinted = useRead('countUnprinted', {});
  const { options: warehouses } = useWarehouses();
  const tags = useForm<{ count: number | null }>({
    schema: tagsSchema,
    initial: { count: LABELS_PER_SHEET },
    onSubmit: values =>
      ask('PrintLabels', {
        source: { of: 'tags', ...tagsSchema.parse(values) },
      }),
  });
  const count = unprinted.data?.count;
  const isDesk = useIsDesk();
  const one = isDesk ? { limit: 1 } : null;
  const itemId = useRead('listItems', one).data?.data[0]?.id;
  const shelfId = useRead('listShelves', one).data?.data[0]?.id;

  return (
    <Page title={t('labels.title')}>
      <Columns>
        <>
          <Group caption={t('labels.parts')} footer={t('labels.partsHint')}>
            {isDesk && <LabelSample itemId={itemId} />}
            {count === undefined ? (
              <Pending read={unprinted} />
            ) : count === 0 ? (
              <Row icon={mdiCheck} ink="good" label={t('labels.allPrinted')} />
            ) : (
              <Figures
                figures={[{ label: t('labels.unprinted'), value: count }]}
              />
            )}
            {count ? (
              <Row
                icon={mdiPrinterOutline}
                ink="accent"
                label={
                  count > MAX_LABELS
                    ? t('labels.printNext', { limit: MAX_LABELS })
                    : t('labels.printUnprinted')
                }
                onPress={() =>
                  ask('PrintLabels', { source: { of: 'unprinted' } })
                }
              />
            ) : null}
          </Group>
          <Group caption={t('labels.tags')} footer={t('labels.tagsHint')}>
            {isDesk && <LabelSample tag={SAMPLE_TAG} />}
            <NumberField label={t('labels.howMany')} {...tags.field('count')} />
            <Row
              icon={mdiPrinterOutline}
              ink="accent"
              label={t('labels.printTags')}
              onPress={tags.submit}
            />
          </Group>
        </>
        <>
          <Group caption={t('labels.shelves')} footer={t('labels.shelvesHint')}>
            {isDesk && <LabelSample shelfId={shelfId} />}
            {warehouses.map(({ value: warehouseId, label }) => (
              <Row
                key={warehouseId}
                icon={mdiWarehouse}
                label={label}
                onPress={() =>
                  ask('PrintLabels', {
                    source: { of: 'warehouse', warehouseId },
                  })
                }
              />
            ))}
          </Group>
        </>
      </Columns>
    </Page>
  );
}
