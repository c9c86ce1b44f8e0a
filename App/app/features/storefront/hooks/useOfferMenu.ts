import { useTranslation } from 'react-i18next';

import {
  mdiArchiveArrowDownOutline,
  mdiArchiveArrowUpOutline,
  mdiEyeOffOutline,
  mdiEyeOutline,
} from '@mdi/js';

import { kitPath } from '@unbolt/data/storefront/paths';
import { type OfferRow, offerState } from '@unbolt/data/storefront/schema';

import type { Actions } from '@app/components/Action';
import { useIsOnline } from '@app/data/connectivity';
import { useCommand } from '@app/data/hooks/useCommand';
import { useNotices } from '@app/data/hooks/useNotices';

import { useLinkActions } from './useLinkActions';
import { useSite } from './useSite';

export function useOfferMenu() {
  const { t } = useTranslation();
  const save = useCommand('saveKitOffer');
  const site = useSite().data;
  const linkActions = useLinkActions();
  const { tellFailure } = useNotices();
  const isOnline = useIsOnline();

  return (offer: OfferRow): Actions => {
    const { id, published, archived } = offer;
    const changing = (patch: { published?: boolean; archived?: boolean }) => ({
      isDisabled: !isOnline,
      onPress: () => save.run({ id, ...patch }).catch(tellFailure),
    });
    const isPublic = site?.hasCatalogue && offerState(offer) === 'published';
    return [
      ...(isPublic ? linkActions(site.origin + kitPath(site.slug, id)) : []),
      !archived && {
        label: t(
          published ? 'storefront.offer.hide' : 'storefront.offer.publish',
        ),
        icon: published ? mdiEyeOffOutline : mdiEyeOutline,
        ...changing({ published: !published }),
      },
      {
        label: t(archived ? 'common.unarchive' : 'common.archive'),
        icon: archived ? mdiArchiveArrowUpOutline : mdiArchiveArrowDownOutline,
        ...changing({ archived: !archived }),
      },
    ];
  };
}
