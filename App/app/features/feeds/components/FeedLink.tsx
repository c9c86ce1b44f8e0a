import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiLanDisconnect } from '@mdi/js';

import Banner from '@app/components/Banner';
import ButtonRow from '@app/components/ButtonRow';
import Group from '@app/components/Group';
import Pending from '@app/components/Pending';
import Text from '@app/components/Text';
import { useUncached } from '@app/data/hooks/useUncached';
import { useRuntime } from '@app/data/Runtime';
import { isLoopback } from '@app/features/auth/serverAddress';
import { useLinkActions } from '@app/features/storefront/hooks/useLinkActions';
import { GUTTER } from '@app/theme';

export default function FeedLink({ feedId }: { feedId: string }) {
  const { t } = useTranslation();
  const { client } = useRuntime();
  const actionsFor = useLinkActions();
  const read = useUncached(() => client.request('getFeedLink', { feedId }));
  if (!read.data) return <Pending read={read} />;

  const { url } = read.data;
  const [copy] = actionsFor(url);
  return (
    <>
      <Group caption={t('feeds.link')} footer={t('feeds.linkHint')}>
        <Text isCode selectable size="detail" style={styles.url}>
          {url}
        </Text>
      </Group>
      {isLoopback(url) && (
        <Banner
          tone="waiting"
          icon={mdiLanDisconnect}
          text={t('feeds.unreachable')}
        />
      )}
      <ButtonRow actions={[copy && { ...copy, isPrimary: true }]} />
    </>
  );
}

const styles = StyleSheet.create({
  url: { paddingHorizontal: GUTTER, paddingVertical: 12 },
});
