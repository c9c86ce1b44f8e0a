import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiArchiveOutline, mdiPrinterOutline, mdiUndo } from '@mdi/js';

import type { Deal } from '@unbolt/data/deals/schema';

import Banner from '@app/components/Banner';
import ButtonRow from '@app/components/ButtonRow';
import FailureBanner from '@app/components/FailureBanner';
import { useIsWide } from '@app/components/page/exit';
import MainAndSide from '@app/components/page/MainAndSide';
import Page from '@app/components/page/Page';
import { usePrompts } from '@app/components/prompts/prompts';
import DealDeliveries from '@app/features/deliveries/components/DealDeliveries';
import { useIsNew } from '@app/hooks/doubleTap';
import { useRefusal } from '@app/hooks/useRefusal';
import { GUTTER, usePalette } from '@app/theme';

import { useDealActions } from '../hooks/useDealActions';
import { useDealEdit } from '../hooks/useDealEdit';
import { usePapers } from '../hooks/usePapers';
import DealLines from './DealLines';
import DealTerms from './DealTerms';
import Payments from './Payments';
import Returns from './Returns';
import StatusSteps from './StatusSteps';
import Timeline from './Timeline';

export default function DealCard({ deal }: { deal: Deal }) {
  const { t } = useTranslation();
  const { page, hairline } = usePalette();
  const { showMenu } = usePrompts();
  const isWide = useIsWide();
  const { failure, attempt } = useRefusal();
  const { edit, isSaving } = useDealEdit(deal, attempt);
  const { invoice, receipt } = usePapers(deal);
  const { next, others, menu, hint } = useDealActions(deal, attempt);
  const isHeld = useIsNew(deal.version) || isSaving;

  const terms = <DealTerms deal={deal} edit={edit} />;
  const controls = (
    <View style={styles.controls}>
      <FailureBanner failure={failure} />
      <ButtonRow
        isHeld={isHeld}
        actions={[next ?? (receipt && { ...receipt, isPrimary: true })]}
      />
      <ButtonRow isHeld={isHeld} actions={others} />
    </View>
  );

  return (
    <View style={[styles.card, { backgroundColor: page }]}>
      <Page
        title={t('deals.numbered', { number: deal.number })}
        actions={[
          invoice && {
            label: t('deals.print'),
            icon: mdiPrinterOutline,
            isDisabled: invoice.isDisabled,
            isBusy: invoice.isBusy,
            onPress: event => showMenu(event, [invoice, receipt]),
          },
        ]}
        menu={menu}
      >
        <MainAndSide>
          <>
            {deal.archived && (
              <Banner
                tone="secondary"
                icon={mdiArchiveOutline}
                text={t('problems.deal_archived', { deal: deal.number })}
              />
            )}
            <StatusSteps deal={deal} />
            {!isWide && terms}
            <DealLines deal={deal} edit={edit} />
            <Returns deal={deal} attempt={attempt} />
            <Payments deal={deal} />
          </>
          <>
            {isWide && controls}
            {hint ? (
              <Banner tone="secondary" icon={mdiUndo} text={hint} />
            ) : null}
            {isWide && terms}
            <DealDeliveries deal={deal} />
            <Timeline deal={deal} />
          </>
        </MainAndSide>
      </Page>
      {!isWide && (
        <View style={[styles.foot, { borderColor: hairline }]}>{controls}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  controls: { gap: 8 },
  foot: {
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
