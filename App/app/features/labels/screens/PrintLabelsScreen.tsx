import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { mdiCheck, mdiCloudOffOutline, mdiTrayArrowDown } from '@mdi/js';

import { tagLabel } from '@unbolt/data/labels/label';
import {
  countLabels,
  type LabelBatch,
  labelPapers,
  LABELS_PER_SHEET,
} from '@unbolt/data/labels/schema';

import Banner from '@app/components/Banner';
import FailureView from '@app/components/FailureView';
import SegmentedField from '@app/components/form/SegmentedField';
import Group from '@app/components/Group';
import Sheet from '@app/components/page/Sheet';
import SheetBody from '@app/components/page/SheetBody';
import { usePrompts } from '@app/components/prompts/prompts';
import Row from '@app/components/Row';
import Text from '@app/components/Text';
import { useIsOnline } from '@app/data/connectivity';
import { useCommand } from '@app/data/hooks/useCommand';
import { useNotices } from '@app/data/hooks/useNotices';
import type { Files } from '@app/device/Files';
import { useAnswer } from '@app/hooks/useAsk';
import { useServerFile } from '@app/hooks/useServerFile';
import type { Routes } from '@app/routes';

import BatchPreview from '../components/BatchPreview';
import LabelPicture from '../components/LabelPicture';
import StartPlace from '../components/StartPlace';
import { SAMPLE_TAG } from '../hooks/useLabel';
import { useLabelBatch } from '../hooks/useLabelBatch';
import { printerChanged, selectPrinter } from '../slice';

const sampleTag = tagLabel(SAMPLE_TAG);

export default function PrintLabelsScreen({ source }: Routes['PrintLabels']) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const answer = useAnswer('PrintLabels');
  const isOnline = useIsOnline();
  const { confirm } = usePrompts();
  const { tell, tellFailure } = useNotices();
  const { paper, skip } = useSelector(selectPrinter);
  const { batch, failure, isEarly, make, isMaking } = useLabelBatch(source);
  const { fetchAnd, isFetching } = useServerFile('getLabels');
  const marking = useCommand('markLabelsPrinted');
  const tagCount = source.of === 'tags' ? source.count : 0;
  const count = batch ? countLabels(batch) : tagCount;
  const isBusy = isMaking || isFetching || marking.isRunning;
  const isDisabled = !isOnline || count === 0;

  /** Gives the batch, if its file was handed over. */
  async function handOver(use: keyof Files) {
    const made = batch ?? (await make());
    if (!made) return undefined;
    const input = { labelBatchId: made.id, paper, skip };
    return (await fetchAnd(use, input, t('labels.file'))) ? made : undefined;
  }

  async function finish({ id, itemIds }: LabelBatch) {
    if (itemIds.length > 0) {
      if (!(await marking.run({ id }).catch(tellFailure))) return;
      tell(t('labels.marked', { count: itemIds.length }));
    }
    answer(true);
  }

  // Neither a browser nor a share sheet tells whether the paper came out.
  async function print() {
    const made = await handOver('print');
    const question = {
      title: t('labels.askTitle'),
      text: made?.itemIds.length ? t('labels.askText') : undefined,
      action: t('labels.askYes'),
      refusal: t('labels.askNo'),
    };
    if (!made || !(await confirm(question))) return;
    if (paper === 'a4') {
      dispatch(printerChanged({ skip: (skip + count) % LABELS_PER_SHEET }));
    }
    await finish(made);
  }

  function preview() {
    if (batch) return <BatchPreview key={batch.id} batch={batch} />;
    if (!isOnline) return null;
    if (failure) return <FailureView failure={failure} onRetry={make} />;
    return <LabelPicture label={tagCount ? sampleTag : undefined} />;
  }

  return (
    <Sheet
      title={count ? t('labels.count', { count }) : t('labels.title')}
      exitLabel={t('common.close')}
      action={{ label: t('labels.print'), isBusy, isDisabled, onPress: print }}
    >
      <SheetBody>
        {isOnline ? (
          isEarly && <Banner tone="waiting" text={t('labels.stillSending')} />
        ) : (
          <Banner
            tone="waiting"
            icon={mdiCloudOffOutline}
            title={t('sync.noConnection')}
            text={t('labels.needsConnection')}
          />
        )}
        {preview()}
        {isOnline && !batch && tagCount > 0 && (
          <Text size="detail" ink="secondary" style={styles.note}>
            {t('labels.sampleTag')}
          </Text>
        )}
        <Group footer={t(`labels.paperHints.${paper}`)}>
          <SegmentedField
            label={t('labels.paper')}
            options={labelPapers.map(value => ({
              value,
              label: t(`labels.papers.${value}`),
            }))}
            value={paper}
            onChange={chosen => dispatch(printerChanged({ paper: chosen }))}
          />
        </Group>
        {paper === 'a4' && (
          <StartPlace
            skip={skip}
            count={count}
            onChange={chosen => dispatch(printerChanged({ skip: chosen }))}
          />
        )}
        <Group>
          <Row
            icon={mdiTrayArrowDown}
            label={t('labels.save')}
            ink="accent"
            isDisabled={isDisabled || isBusy}
            onPress={() => handOver('save')}
          />
          {batch && batch.itemIds.length > 0 && (
            <Row
              icon={mdiCheck}
              label={t('labels.mark')}
              ink="accent"
              isDisabled={isDisabled || isBusy}
              onPress={() => finish(batch)}
            />
          )}
        </Group>
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({ note: { textAlign: 'center' } });
