import './chat.css';

import { Fragment, useRef } from 'react';

import { mdiMessageTextOutline } from '@mdi/js';

import type { BuyerMessage } from '@unbolt/data/buyerChat/schema';
import type { Shop } from '@unbolt/data/storefront/shopRoutes';

import Alert from '../Alert';
import Blank from '../Blank';
import { language, words } from '../locales';
import { useAction } from '../server';
import Waiting from '../Waiting';
import Bubble from './Bubble';
import Composer from './Composer';
import { useThread } from './useThread';

const calendar = new Intl.DateTimeFormat(language, { dateStyle: 'long' });
const dayOf = (message?: BuyerMessage) =>
  message && calendar.format(new Date(message.createdAt));

export default function ChatPage({ shop }: { shop: Shop }) {
  const { thread, addSent, loadEarlier, ...loading } = useThread();
  const earlier = useAction();
  const scroller = useRef<HTMLDivElement>(null);
  if (!thread) return <Waiting loading={loading} />;

  const { refusal } = loading;
  return (
    <div className="chat">
      <title>{`${words.chat} · ${shop.name}`}</title>
      {refusal?.problem ? (
        <Alert refusal={refusal} />
      ) : (
        refusal && (
          <p className="alert waiting" role="status">
            {words.reconnecting}
          </p>
        )
      )}
      <div ref={scroller} className="scroller">
        <div className="thread" role="log">
          {thread.data.length === 0 && (
            <Blank
              icon={mdiMessageTextOutline}
              title={words.chatEmpty}
              hint={words.chatEmptyHint}
            />
          )}
          <Alert refusal={earlier.refusal} />
          {thread.nextCursor && (
            <button
              className="button centred"
              onClick={() => earlier.run(loadEarlier)}
            >
              {words.earlier}
            </button>
          )}
          {thread.data.map((message, index, all) => (
            <Fragment key={message.id}>
              {dayOf(message) !== dayOf(all[index - 1]) && (
                <small className="quiet centred">{dayOf(message)}</small>
              )}
              <Bubble message={message} seller={shop.name} />
            </Fragment>
          ))}
        </div>
      </div>
      <Composer
        isFirst={thread.data.length === 0}
        onSent={message => {
          addSent(message);
          scroller.current?.scrollTo({ top: 0 });
        }}
      />
    </div>
  );
}
