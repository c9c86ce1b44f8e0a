import { type ReactNode, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { mdiCheckCircleOutline, mdiEraser } from '@mdi/js';

import type { IntakeSummary } from '@unbolt/data/intakes/routes';
import { partKey } from '@unbolt/data/suggestions/suggestedParts';

import Banner from '@app/components/Banner';
import CountedGroup from '@app/components/list/CountedGroup';
import Columns from '@app/components/page/Columns';
import { useIsWide } from '@app/components/page/exit';
import Page from '@app/components/page/Page';
import { usePrompts } from '@app/components/prompts/prompts';
import SecondTapCover from '@app/components/SecondTapCover';
import { useNotices } from '@app/data/hooks/useNotices';
import SuggestionRow from '@app/features/suggestions/components/SuggestionRow';

import { type Draft, isBegun } from '../Draft';
import { useBlankTags } from '../hooks/useBlankTags';
import type { DonorParts } from '../hooks/useDonorParts';
import { useIntakeBar } from '../hooks/useIntakeBar';
import { usePartForm } from '../hooks/usePartForm';
import { useTagScans } from '../hooks/useTagScans';
import IdentifyStage from './IdentifyStage';
import PhotosStage from './PhotosStage';
import PriceStage from './PriceStage';
import Progress from './Progress';
import ShelveStage from './ShelveStage';
import StageButtons from './StageButtons';
import StageTabs from './StageTabs';

interface Props {
  intake: IntakeSummary;
  donor: DonorParts;
  draft: Draft;
  /** What became of the last part. */
  news: ReactNode;
  onChange(draft: Draft): unknown;
  onSave(draft: Draft): Promise<void>;
  onClear(draft: Draft): unknown;
}

/** One part's form: a stage at a time on a phone, and all four on a desk. */
export default function PartPage({
  intake,
  donor,
  news,
  onClear,
  ...options
}: Props) {
  const { t } = useTranslation();
  const { confirm } = usePrompts();
  const { tell } = useNotices();
  const isWide = useIsWide();
  const { print, openDonor, finishOrResume, ...titles } = useIntakeBar(intake);
  const printTags = useBlankTags();
  const form = usePartForm({ ...options, parts: donor.suggested });
  const { take, takeTyped, note, isLookingUp } = useTagScans(form.change);
  const { values } = form;
  // The form is drawn first, and the lists under it a moment later.
  const showsLists = useDeferredValue(true, false);

  const clear = isBegun(values) && {
    label: t('intakes.clear'),
    icon: mdiEraser,
    isDestructive: true,
    async onPress() {
      const isSure = await confirm({
        title: t('intakes.clearTitle'),
        text: t('intakes.clearText'),
        action: t('common.clear'),
        isDestructive: true,
      });
      if (isSure) onClear(values);
    },
  };
  const finish = isBegun(values)
    ? { ...finishOrResume, onPress: () => tell(t('intakes.saveFirst')) }
    : finishOrResume;

  const content = {
    photos: <PhotosStage form={form} />,
    identify: <IdentifyStage form={form} donor={donor} />,
    price: <PriceStage form={form} />,
    shelve: <ShelveStage form={form} onCode={take} onTyped={takeTyped} />,
  };
  const checklist = (
    <CountedGroup
      caption={t('intakes.checklist')}
      lines={donor.suggested.filter(part => !part.isGiven)}
      first={5}
      renderLine={part => (
        <SuggestionRow
          key={partKey(part)}
          suggestion={{ name: part.name, part }}
          onPick={form.pick}
        />
      )}
    />
  );

  return (
    <>
      <Page
        {...titles}
        actions={[print]}
        menu={[openDonor, printTags, finish, clear]}
      >
        {news}
        {isWide ? (
          <Columns>
            <>
              {content.photos}
              {content.identify}
              {showsLists && checklist}
            </>
            <>
              {content.price}
              {content.shelve}
              {showsLists && <Progress donor={donor} />}
            </>
          </Columns>
        ) : (
          <>
            <StageTabs
              draft={values}
              onOpen={stage => form.change({ stage })}
            />
            {content[values.stage]}
            {showsLists && values.stage === 'photos' && (
              <Progress donor={donor}>{checklist}</Progress>
            )}
          </>
        )}
      </Page>
      <StageButtons form={form} isBusy={isLookingUp}>
        {note && (
          <Banner
            {...note}
            icon={note.tone === 'good' ? mdiCheckCircleOutline : undefined}
          />
        )}
      </StageButtons>
      {/* A pick folds the suggestions away, and the sides slide under the finger. */}
      <SecondTapCover key={form.picks} />
    </>
  );
}
