import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { carTitle } from '@unbolt/data/donors/car';

import Row from '@app/components/Row';
import { useFailureText } from '@app/components/useFailureText';
import { type CardEdits, isUpload } from '@app/data/photos/edits';

import { useCard } from '../hooks/useCard';
import UploadState from './UploadState';

/** One card's photos on the Sync screen. It leads to where they are retried or cancelled. */
export default function UnsentPhotosRow({ edits }: { edits: CardEdits }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const word = useFailureText();
  const [{ kind, cardId: id, refusal }] = edits;
  const card = useCard(kind, id).data;
  const count = edits.filter(isUpload).length;
  const what = count ? t('photos.uploads', { count }) : t('photos.changes');
  const title =
    card &&
    ('article' in card
      ? `${card.article} ${card.name}`.trim()
      : carTitle(card));
  return (
    <Row
      label={title ?? t('photos.title')}
      detail={refusal ? `${what} · ${word(refusal)}` : what}
      trailing={<UploadState edits={edits} />}
      onPress={() => navigate('Photos', { kind, id })}
    />
  );
}
