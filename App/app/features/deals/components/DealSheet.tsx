import type { ComponentProps } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Deal } from '@unbolt/data/deals/schema';

import Banner from '@app/components/Banner';
import FormSheet from '@app/components/form/FormSheet';
import OfflineBanner from '@app/components/OfflineBanner';
import { useIsOnline } from '@app/data/connectivity';
import { isUndecided } from '@app/data/Failure';
import { useRead } from '@app/data/hooks/useRead';
import { useFormat } from '@app/hooks/useFormat';

type Props<Values extends object> = ComponentProps<typeof FormSheet<Values>> & {
  deal: Deal;
};

/** A form about one version of a deal. Once the deal changes, it sends the clerk back to look. */
export default function DealSheet<Values extends object>({
  deal,
  children,
  ...sheet
}: Props<Values>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { money } = useFormat();
  const isOnline = useIsOnline();
  const live = useRead('getDeal', { id: deal.id }).data ?? deal;
  const { isSubmitting, failure } = sheet.form;
  const hasChanged =
    live.version > deal.version && !isSubmitting && navigation.isFocused();
  // The change may be this form's own, with its reply lost. Sending again finds out.
  const awaitsReply = failure && isUndecided(failure);

  return (
    <FormSheet
      isThrowaway
      {...sheet}
      isDisabled={!isOnline || (hasChanged && !awaitsReply)}
    >
      {!failure && <OfflineBanner />}
      {hasChanged && (
        <Banner
          tone="waiting"
          title={t('deals.changed')}
          text={t('deals.changedTo', {
            status: t(`deals.status.${live.status}`),
            amount: money(live.total),
          })}
          onPress={() => navigation.goBack()}
        />
      )}
      {children}
    </FormSheet>
  );
}
