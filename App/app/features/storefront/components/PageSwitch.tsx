import { useTranslation } from 'react-i18next';

import type { Reply } from '@unbolt/data/api';
import { cataloguePath, chatPath } from '@unbolt/data/storefront/paths';
import { isOpen, type PublicPage } from '@unbolt/data/storefront/site';

import Banner from '@app/components/Banner';
import ButtonRow from '@app/components/ButtonRow';
import FailureBanner from '@app/components/FailureBanner';
import SwitchField from '@app/components/form/SwitchField';
import Group from '@app/components/Group';
import QrCode from '@app/components/QrCode';
import Row from '@app/components/Row';
import { useCommand } from '@app/data/hooks/useCommand';
import { useMember } from '@app/data/session/member';
import { useRefusal } from '@app/hooks/useRefusal';

import { useLinkActions } from '../hooks/useLinkActions';

const paths = { hasCatalogue: cataloguePath, hasChat: chatPath };

interface Props {
  site: Reply<'getSite'>;
  page: PublicPage;
}

/** Turns one public page on or off, and gives its link while it is open. */
export default function PageSwitch({ site, page }: Props) {
  const { t } = useTranslation();
  const { failure, attempt } = useRefusal();
  const save = useCommand('saveSite');
  const linkActions = useLinkActions();
  const isLive = isOpen(page, site, useMember().enabledSections);
  const url = site.origin + paths[page](site.slug);
  const label = t(`storefront.site.${page}.title`);
  return (
    <>
      <Group>
        <SwitchField
          label={label}
          detail={t(`storefront.site.${page}.hint`)}
          value={site[page]}
          onChange={isOn => attempt(() => save.run({ [page]: isOn }))}
        />
        {isLive && <Row label={url} ink="secondary" />}
      </Group>
      <FailureBanner failure={failure} />
      {isLive && <ButtonRow actions={linkActions(url)} />}
      {isLive && (
        <QrCode text={url} label={t('storefront.link.qr', { page: label })} />
      )}
      {site[page] && !isLive && (
        <Banner
          tone="waiting"
          text={t(`storefront.site.${page}.needsSection`)}
        />
      )}
    </>
  );
}
