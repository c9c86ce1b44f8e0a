import './catalogue.css';

import { useState } from 'react';

import { mdiCarCog, mdiMagnify } from '@mdi/js';

import type { Page } from '@unbolt/data/route';
import { MAX_SEARCH_LENGTH } from '@unbolt/data/storefront/limits';
import { cataloguePath } from '@unbolt/data/storefront/paths';
import type { KitCard, Shop } from '@unbolt/data/storefront/shopRoutes';

import Alert from '../Alert';
import Blank from '../Blank';
import Icon from '../Icon';
import { words } from '../locales';
import { ask, useAction, useReply } from '../server';
import Waiting from '../Waiting';
import KitTile from './KitTile';

const q = new URLSearchParams(location.search).get('q')?.trim() ?? '';
const path = `/kits?${new URLSearchParams({ q })}`;

export default function CataloguePage({ shop }: { shop: Shop }) {
  const { data: first, ...loading } = useReply<Page<KitCard>>(path);
  const [later, setLater] = useState<Page<KitCard>[]>([]);
  const more = useAction();
  const pages = first ? [first, ...later] : [];
  const kits = pages.flatMap(page => page.data);
  const cursor = pages.at(-1)?.nextCursor;
  const showMore = () =>
    more.run(async () =>
      setLater([...later, await ask(`${path}&cursor=${cursor}`)]),
    );

  return (
    <>
      <title>{`${words.catalogue} · ${shop.name}`}</title>
      <div className="lead">
        <div>
          <h1>{words.catalogue}</h1>
          <p className="quiet">{words.catalogueLead}</p>
        </div>
        <form role="search">
          <input
            type="search"
            name="q"
            defaultValue={q}
            maxLength={MAX_SEARCH_LENGTH}
            placeholder={words.search}
            aria-label={words.search}
          />
          <button className="button square" aria-label={words.find}>
            <Icon path={mdiMagnify} />
          </button>
        </form>
      </div>
      {!first && <Waiting loading={loading} />}
      {first && kits.length === 0 && (
        <Blank
          icon={q ? mdiMagnify : mdiCarCog}
          title={q ? words.nothingFound : words.noKits}
          hint={q ? words.nothingFoundHint : words.noKitsHint}
        >
          {q && (
            <a className="button" href={cataloguePath(shop.slug)}>
              {words.allKits}
            </a>
          )}
        </Blank>
      )}
      <div className="tiles">
        {kits.map(kit => (
          <KitTile key={kit.id} shop={shop} kit={kit} />
        ))}
      </div>
      <Alert refusal={more.refusal} />
      {cursor && (
        <button
          className="button centred"
          disabled={more.isBusy}
          onClick={showMore}
        >
          {words.showMore}
        </button>
      )}
    </>
  );
}
