import { mdiFileDownloadOutline } from '@mdi/js';

import type { BuyerFile, BuyerMessage } from '@unbolt/data/buyerChat/schema';

import Icon from '../Icon';
import { language, words } from '../locales';

const clock = new Intl.DateTimeFormat(language, { timeStyle: 'short' });

function viewOf({ type, name, url, thumbnailUrl, width, height }: BuyerFile) {
  const preview = thumbnailUrl ?? undefined;
  switch (type) {
    case 'photo':
      return (
        <a key={url} href={url} target="_blank">
          <img
            src={preview ?? url}
            width={width ?? undefined}
            height={height ?? undefined}
            alt={words.sentPhoto}
          />
        </a>
      );
    case 'video':
      return (
        <video key={url} src={url} poster={preview} preload="none" controls />
      );
    case 'audio':
      return <audio key={url} src={url} preload="none" controls />;
    case 'file':
      return (
        <a key={url} className="file" href={url} download>
          <Icon path={mdiFileDownloadOutline} />
          {name}
        </a>
      );
  }
}

interface Props {
  message: BuyerMessage;
  seller: string;
}

export default function Bubble({ message, seller }: Props) {
  const { isOwn, quotedText, files, text, createdAt } = message;
  return (
    <article
      className={isOwn ? 'bubble own' : 'bubble'}
      aria-label={isOwn ? words.you : seller}
    >
      {quotedText && <blockquote>{quotedText}</blockquote>}
      {files.map(viewOf)}
      {text && <p className="typed">{text}</p>}
      <time dateTime={createdAt}>{clock.format(new Date(createdAt))}</time>
    </article>
  );
}
