import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Group from '../Group';
import TextField from './TextField';

export default { component: TextField };

export function States() {
  const { t } = useTranslation();
  const [name, setName] = useState('Headlight');
  const [number, setNumber] = useState('');
  const [note, setNote] = useState('');
  return (
    <Group>
      <TextField
        label={t('items.fields.name')}
        value={name}
        onChange={setName}
      />
      <TextField
        isCode
        label={t('items.fields.oemNumber')}
        error={number ? undefined : t('faults.required')}
        value={number}
        onChange={setNumber}
      />
      <TextField
        readOnly
        label={t('items.fields.article')}
        value={t('items.articleOnSave')}
        onChange={() => {}}
      />
      <TextField
        multiline
        label={t('cash.note')}
        placeholder={t('cash.noteExample')}
        value={note}
        onChange={setNote}
      />
    </Group>
  );
}
