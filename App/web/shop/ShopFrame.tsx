import type { ReactNode } from 'react';

import {
  mdiMessageTextOutline,
  mdiPhoneOutline,
  mdiStorefrontOutline,
} from '@mdi/js';

import { dialledAs } from '@unbolt/data/customers/dialling';
import { cataloguePath, chatPath } from '@unbolt/data/storefront/paths';
import type { Shop } from '@unbolt/data/storefront/shopRoutes';

import Icon from './Icon';
import { words } from './locales';

interface Props {
  shop: Shop;
  isChat: boolean;
  children: ReactNode;
}

const dialLink = (phone: string) => `tel:${dialledAs(phone)}`;

const link = (href: string, icon: string, label: string, look = '') => (
  <a className={`button ${look}`} href={href} aria-label={label}>
    <Icon path={icon} />
    <span>{label}</span>
  </a>
);

export default function ShopFrame({ shop, isChat, children }: Props) {
  const { slug, name, address, phone, hasCatalogue, hasChat } = shop;
  return (
    <div className={isChat ? 'frame fixed' : 'frame'}>
      <header>
        <div className="width">
          <a
            className="brand"
            href={(hasCatalogue ? cataloguePath : chatPath)(slug)}
          >
            <span className="monogram" aria-hidden>
              {/[\p{L}\d]/u.exec(name)?.[0]}
            </span>
            <span>
              <strong>{name}</strong>
              <small className="quiet">{address}</small>
            </span>
          </a>
          <nav>
            {phone && link(dialLink(phone), mdiPhoneOutline, phone)}
            {isChat
              ? hasCatalogue &&
                link(cataloguePath(slug), mdiStorefrontOutline, words.catalogue)
              : hasChat &&
                link(
                  chatPath(slug),
                  mdiMessageTextOutline,
                  words.chat,
                  'primary',
                )}
          </nav>
        </div>
      </header>
      <main className="width">{children}</main>
      {!isChat && (
        <footer>
          <address className="width">
            <strong>{name}</strong>
            <span className="quiet">{address}</span>
            {phone && <a href={dialLink(phone)}>{phone}</a>}
          </address>
        </footer>
      )}
    </div>
  );
}
