import { useState } from 'react';

import { mdiCheckCircle } from '@mdi/js';

import { requestLengths } from '@unbolt/data/storefront/limits';
import type { Kit } from '@unbolt/data/storefront/shopRoutes';

import Alert from '../Alert';
import Blank from '../Blank';
import Field from '../Field';
import { words } from '../locales';
import { put, type Refusal, useAction, useAttemptKey } from '../server';

interface Props {
  kit: Kit;
  onOutdated(): void;
}

export default function RequestForm({ kit, onOutdated }: Props) {
  const { run, isBusy, refusal } = useAction();
  const attemptKey = useAttemptKey();
  const [sentContact, setSentContact] = useState<string>();

  async function send(form: HTMLFormElement) {
    const fields = Object.fromEntries(new FormData(form));
    const key = attemptKey.of(JSON.stringify(fields));
    await put(`/kits/${kit.id}/requests/${key}`, {
      ...fields,
      version: kit.version,
    }).catch((error: Refusal) => {
      if (error.problem?.code === 'kit_changed') onOutdated();
      throw error;
    });
    setSentContact(String(fields.contact).trim());
  }

  if (sentContact) {
    return (
      <div className="requested" role="status">
        <Blank
          icon={mdiCheckCircle}
          title={words.requested}
          hint={words.requestedHint(sentContact)}
        />
      </div>
    );
  }
  return (
    <form
      className="request"
      onSubmit={event => {
        event.preventDefault();
        void run(() => send(event.currentTarget));
      }}
    >
      <Field name="name" refusal={refusal} />
      <Field name="contact" refusal={refusal} />
      <Field name="comment" refusal={refusal} isOptional />
      <Alert refusal={refusal} besides={Object.keys(requestLengths)} />
      <button className="button primary" disabled={isBusy}>
        {isBusy ? words.sending : words.request}
      </button>
      <small className="quiet">{words.requestHint}</small>
    </form>
  );
}
