import { useTranslation } from 'react-i18next';

import Facts from '@app/components/Facts';
import Sheet from '@app/components/page/Sheet';
import SheetBody from '@app/components/page/SheetBody';
import { useFormat } from '@app/hooks/useFormat';
import type { Routes } from '@app/routes';

import SecretLink from '../components/SecretLink';

export default function ResetLinkScreen({
  member,
  resetId,
  expiresAt,
}: Routes['ResetLink']) {
  const { t } = useTranslation();
  const { moment } = useFormat();
  return (
    <Sheet title={t('members.reset.title')} exitLabel={t('common.close')}>
      <SheetBody>
        <SecretLink
          purpose="reset"
          id={resetId}
          hint={t('members.reset.hint')}
        />
        <Facts
          facts={[
            { label: t('members.invitation.for'), value: member.name },
            { label: t('members.link.until'), value: moment(expiresAt) },
          ]}
        />
      </SheetBody>
    </Sheet>
  );
}
