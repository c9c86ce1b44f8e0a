import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Group from '@app/components/Group';
import Sheet from '@app/components/page/Sheet';
import SheetBody from '@app/components/page/SheetBody';
import QrCode from '@app/components/QrCode';
import Row from '@app/components/Row';
import { selectSession } from '@app/data/session/slice';
import { connectLink } from '@app/features/auth/arrival';
import LoopbackBanner from '@app/features/auth/components/LoopbackBanner';

export default function ConnectPhoneScreen() {
  const { t } = useTranslation();
  const { serverUrl } = useSelector(selectSession);
  return (
    <Sheet title={t('setup.steps.phone.title')} exitLabel={t('common.close')}>
      <SheetBody>
        <LoopbackBanner serverUrl={serverUrl} />
        <QrCode text={connectLink(serverUrl)} label={t('setup.phoneQr')} />
        <Group footer={t('setup.phoneHint')}>
          <Row label={serverUrl} detail={t('auth.server')} />
        </Group>
      </SheetBody>
    </Sheet>
  );
}
