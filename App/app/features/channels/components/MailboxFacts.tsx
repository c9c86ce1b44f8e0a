import { useTranslation } from 'react-i18next';

import { type Mailbox, mailSides, userOf } from '@unbolt/data/channels/schema';

import Group from '@app/components/Group';
import Row from '@app/components/Row';

export default function MailboxFacts({ mailbox }: { mailbox: Mailbox }) {
  const { t } = useTranslation();
  return (
    <Group footer={t('channels.mailbox.footer')}>
      <Row label={t('channels.mailbox.user')} detail={userOf(mailbox)} />
      {mailSides.map(side => {
        const { host, port, security } = mailbox[side];
        return (
          <Row
            key={side}
            label={t(`channels.mailbox.${side}`)}
            detail={`${host}:${port} · ${t(`channels.mailbox.securities.${security}`)}`}
          />
        );
      })}
    </Group>
  );
}
