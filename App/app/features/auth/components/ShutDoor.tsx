import { useTranslation } from 'react-i18next';

import type { LinkPurpose } from '@unbolt/data/auth/links';

import Button from '@app/components/Button';
import Pending from '@app/components/Pending';
import { isRefusal } from '@app/data/Failure';
import type { Read } from '@app/data/hooks/useRead';

import Doorway from './Doorway';

interface Props {
  purpose: LinkPurpose;
  read: Read<unknown>;
  onLeave(): void;
}

/** A one-time link that the server has yet to accept, or will not. */
export default function ShutDoor({ purpose, read, onLeave }: Props) {
  const { t } = useTranslation();
  const leave = { label: t('auth.openApp'), onPress: onLeave };
  return read.failure && isRefusal(read.failure) ? (
    <Doorway
      title={t('auth.spent.title')}
      subtitle={t(`auth.spent.${purpose}`)}
    >
      <Button isPrimary {...leave} />
    </Doorway>
  ) : (
    <Doorway title="Unbolt" subtitle={t('auth.tagline')}>
      <Pending read={read} />
      {read.failure && <Button isPlain {...leave} />}
    </Doorway>
  );
}
