import { type KeyboardEvent, useRef } from 'react';

import { mdiClose, mdiImagePlusOutline, mdiSend } from '@mdi/js';

import { MAX_BUYER_TEXT } from '@unbolt/data/buyerChat/limits';
import type { BuyerMessage } from '@unbolt/data/buyerChat/schema';

import Alert from '../Alert';
import Field from '../Field';
import Icon from '../Icon';
import { words } from '../locales';
import { photoTypes, useDraft } from './useDraft';

interface Props {
  /** The first message may say who is writing. */
  isFirst: boolean;
  onSent(message: BuyerMessage): void;
}

const filledIn = (form: HTMLFormElement) =>
  Object.fromEntries(
    [...new FormData(form)]
      .map(([name, value]) => [name, String(value).trim()] as const)
      .filter(([, value]) => value),
  );

/** On a touch keyboard Enter makes a new line, as it has no Shift for that. */
function sendOnEnter(event: KeyboardEvent<HTMLTextAreaElement>) {
  const isSend =
    event.key === 'Enter' && !event.shiftKey && !event.nativeEvent.isComposing;
  if (!isSend || matchMedia('(pointer: coarse)').matches) return;
  event.preventDefault();
  event.currentTarget.form?.requestSubmit();
}

export default function Composer({ isFirst, onSent }: Props) {
  const draft = useDraft(onSent);
  const picker = useRef<HTMLInputElement>(null);
  const senderFields = isFirst ? (['name', 'contact'] as const) : [];

  return (
    <form
      className="composer"
      onSubmit={event => {
        event.preventDefault();
        void draft.send(filledIn(event.currentTarget));
      }}
      onPaste={({ clipboardData }) => draft.addPhotos([...clipboardData.files])}
    >
      <div className="sender">
        {senderFields.map(name => (
          <Field key={name} name={name} refusal={draft.refusal} isOptional />
        ))}
      </div>
      <Alert refusal={draft.refusal} besides={senderFields} />
      <div className="drafts">
        {draft.photos.map(photo => (
          <button
            key={photo.key}
            type="button"
            aria-label={words.removePhoto}
            onClick={() => draft.removePhoto(photo)}
          >
            <img src={photo.url} alt="" />
            <Icon path={mdiClose} />
          </button>
        ))}
      </div>
      <div className="line">
        <input
          ref={picker}
          type="file"
          accept={photoTypes.join()}
          multiple
          hidden
          onChange={({ currentTarget }) => {
            draft.addPhotos([...(currentTarget.files ?? [])]);
            currentTarget.value = '';
          }}
        />
        <button
          type="button"
          className="button square"
          aria-label={words.addPhoto}
          onClick={() => picker.current?.click()}
        >
          <Icon path={mdiImagePlusOutline} />
        </button>
        <textarea
          rows={1}
          value={draft.text}
          maxLength={MAX_BUYER_TEXT}
          placeholder={words.message}
          aria-label={words.message}
          onChange={event => draft.setText(event.target.value)}
          onKeyDown={sendOnEnter}
        />
        <button
          className="button primary square"
          aria-label={words.send}
          disabled={!draft.canSend}
        >
          <Icon path={mdiSend} />
        </button>
      </div>
    </form>
  );
}
