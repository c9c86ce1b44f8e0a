import { Share, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { mdiContentCopy, mdiShareVariantOutline } from '@mdi/js';

import { oneTimeLink } from '@unbolt/data/auth/links';

import ButtonRow from '@app/components/ButtonRow';
import Group from '@app/components/Group';
import Pending from '@app/components/Pending';
import QrCode from '@app/components/QrCode';
import Text from '@app/components/Text';
import { useNotices } from '@app/data/hooks/useNotices';
import { useUncached } from '@app/data/hooks/useUncached';
import { useRuntime } from '@app/data/Runtime';
import { selectSession } from '@app/data/session/slice';
import { useDevice } from '@app/device/Device';
import LoopbackBanner from '@app/features/auth/components/LoopbackBanner';
import { GUTTER } from '@app/theme';

const secretRoutes = {
  join: 'getInvitationLink',
  reset: 'getResetLink',
} as const;

interface Props {
  purpose: keyof typeof secretRoutes;
  id: string;
  hint: string;
}

/** A one-time link, to be scanned off the screen or sent. */
export default function SecretLink({ purpose, id, hint }: Props) {
  const { t } = useTranslation();
  const { client } = useRuntime();
  const { clipboard, desk } = useDevice();
  const { serverUrl } = useSelector(selectSession);
  const { tell, tellFailure } = useNotices();
  const read = useUncached(() => client.request(secretRoutes[purpose], { id }));
  if (!read.data) return <Pending read={read} />;

  const link = oneTimeLink(serverUrl, purpose, read.data.secret);
  return (
    <>
      <LoopbackBanner serverUrl={serverUrl} />
      <QrCode text={link} label={t('members.link.qr')} />
      <Group footer={hint}>
        <Text isCode selectable size="detail" style={styles.link}>
          {link}
        </Text>
      </Group>
      <ButtonRow
        actions={[
          !desk && {
            label: t('members.link.share'),
            icon: mdiShareVariantOutline,
            isPrimary: true,
            onPress: () => Share.share({ message: link }).catch(tellFailure),
          },
          {
            label: t('members.link.copy'),
            icon: mdiContentCopy,
            isPrimary: Boolean(desk),
            onPress: () =>
              clipboard
                .copyText(link)
                .then(() => tell(t('members.link.copied')), tellFailure),
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  link: { paddingHorizontal: GUTTER, paddingVertical: 12 },
});
