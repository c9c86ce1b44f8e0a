import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { mdiBarcodeScan, mdiCameraOffOutline } from '@mdi/js';

import Button from '@app/components/Button';
import Group from '@app/components/Group';
import ArticleField from '@app/features/items/components/ArticleField';
import TagCamera from '@app/features/scan/components/TagCamera';
import PlaceFields from '@app/features/warehouses/components/PlaceFields';

import type { PartForm } from '../hooks/usePartForm';

interface Props {
  form: PartForm;
  onCode(code: string): unknown;
  onTyped(code: string): unknown;
}

export default function ShelveStage({ form, onCode, onTyped }: Props) {
  const { t } = useTranslation();
  const [isCameraOn, setIsCameraOn] = useState(false);
  const article = form.field('article');

  return (
    <>
      {isCameraOn && <TagCamera height={200} onCode={onCode} />}
      <PlaceFields
        warehouse={form.field('warehouseId')}
        shelf={form.field('shelfId')}
      />
      <Button
        label={t(isCameraOn ? 'scan.hideCamera' : 'intakes.scanTag')}
        icon={isCameraOn ? mdiCameraOffOutline : mdiBarcodeScan}
        onPress={() => setIsCameraOn(!isCameraOn)}
      />
      <Group footer={t('intakes.tagHint')}>
        <ArticleField
          {...article}
          onSubmitEditing={({ nativeEvent: { text } }) => {
            // A hand scanner types here too, and may have read a shelf's tag.
            article.onChange(undefined);
            if (text.trim()) onTyped(text.trim());
          }}
        />
      </Group>
    </>
  );
}
