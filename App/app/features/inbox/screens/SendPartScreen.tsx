import { useTranslation } from 'react-i18next';

import { MAX_ATTACHMENTS } from '@unbolt/data/attachments/schema';
import { canReserve } from '@unbolt/data/items/state';
import { newId } from '@unbolt/data/records/record';

import Banner from '@app/components/Banner';
import FormSheet from '@app/components/form/FormSheet';
import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { useCommandForm } from '@app/hooks/useCommandForm';
import { useFormat } from '@app/hooks/useFormat';
import type { Routes } from '@app/routes';

import PhotoChoice from '../components/PhotoChoice';
import { partOffer } from '../partOffer';

export default function SendPartScreen({
  chatId,
  recipient,
  item,
}: Routes['SendPart']) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { photos } = item;
  const form = useCommandForm(
    'sendPart',
    { chatId, id: newId(), itemId: item.id },
    {
      text: partOffer(item, money(item.price), t),
      photoIds: photos.slice(0, MAX_ATTACHMENTS).map(photo => photo.id),
    },
  );

  return (
    <FormSheet
      title={t('inbox.sendPart')}
      submitLabel={t('composer.send')}
      form={form}
      needsConnection
    >
      {!canReserve(item) && (
        <Banner tone="waiting" text={t('inbox.notForSale')} />
      )}
      <Group>
        <Row label={t('inbox.recipient')} value={recipient} />
        <TextField
          multiline
          numberOfLines={7}
          label={t('inbox.text')}
          {...form.field('text')}
        />
      </Group>
      {photos.length > 0 && (
        <PhotoChoice photos={photos} {...form.field('photoIds')} />
      )}
    </FormSheet>
  );
}
