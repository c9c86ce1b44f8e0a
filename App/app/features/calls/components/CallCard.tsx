import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Call } from '@unbolt/data/calls/schema';

import ButtonRow from '@app/components/ButtonRow';
import FailureBanner from '@app/components/FailureBanner';
import PickerField from '@app/components/form/PickerField';
import Group from '@app/components/Group';
import Columns from '@app/components/page/Columns';
import Page from '@app/components/page/Page';
import Row from '@app/components/Row';
import { useIsOnline } from '@app/data/connectivity';
import { useCommand } from '@app/data/hooks/useCommand';
import { useCan } from '@app/data/session/member';
import { formatDuration } from '@app/features/attachments/duration';
import CustomerDeals from '@app/features/customers/components/CustomerDeals';
import { useCustomer } from '@app/features/customers/hooks/useCustomer';
import { useFormat } from '@app/hooks/useFormat';
import { useRefusal } from '@app/hooks/useRefusal';

import { useCallBack } from '../hooks/useCallBack';
import { useCallLinks } from '../hooks/useCallLinks';
import { callerOf } from '../kinds';
import CallBadges from './CallBadges';
import CallCustomer from './CallCustomer';
import CallIcon from './CallIcon';
import CallRecording from './CallRecording';
import CallSubject from './CallSubject';
import DeleteCall from './DeleteCall';

export default function CallCard({ call }: { call: Call }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { moment } = useFormat();
  const { failure, attempt } = useRefusal();
  const { id, followUp, followedUpAt, durationS } = call;
  const save = useCommand('saveCall');
  const links = useCallLinks(call, edit =>
    attempt(() => save.run({ id, ...edit })),
  );
  const callBack = useCallBack();
  const customer = useCustomer(call.customerId);
  const isOnline = useIsOnline();
  const hasDeals = useCan('deals.work');
  const edit = {
    label: t('common.edit'),
    isDisabled: !isOnline,
    onPress: () => navigate('CallEditor', { id }),
  };

  return (
    <Page title={callerOf(call, t)} actions={[edit]}>
      <FailureBanner failure={failure} />
      <Columns>
        <>
          <Group>
            <Row
              leading={<CallIcon call={call} />}
              label={moment(call.at)}
              detail={[
                call.customerId && call.phone,
                durationS && formatDuration(durationS),
              ]
                .filter(Boolean)
                .join(' · ')}
              trailing={<CallBadges call={call} />}
            />
            {followUp && followUp !== 'due' && followedUpAt && (
              <Row
                label={t(`calls.marks.${followUp}`)}
                value={moment(followedUpAt)}
              />
            )}
            {call.outcome !== 'missed' && (
              <PickerField
                label={t(`calls.by.${call.direction}`)}
                value={call.answeredByName}
                onPress={isOnline ? links.pickEmployee : undefined}
              />
            )}
          </Group>
          <ButtonRow actions={callBack(call, customer?.phone)} />
          <CallRecording call={call} />
          <CallSubject call={call} links={links} canOpen />
          <Group caption={t('calls.fields.note')}>
            {call.note ? <Row label={call.note} /> : null}
          </Group>
        </>
        <>
          <CallCustomer call={call} customer={customer} links={links} />
          {customer && hasDeals && <CustomerDeals customer={customer} />}
          {!call.channelId && <DeleteCall id={id} />}
        </>
      </Columns>
    </Page>
  );
}
