import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { mdiPlusCircleOutline } from '@mdi/js';
import useLatestCallback from 'use-latest-callback';

import type { Item, ItemStatus } from '@unbolt/data/items/schema';

import FieldError from '@app/components/form/FieldError';
import Row from '@app/components/Row';
import { useDevice } from '@app/device/Device';
import { useFindPart } from '@app/features/scan/hooks/useFindPart';
import { useAsk } from '@app/hooks/useAsk';
import { useScannedCode } from '@app/hooks/useScannedCode';

interface Props {
  /** Of the parts that the picker offers. */
  status: ItemStatus | undefined;
  isDisabled?: boolean;
  onAdd(item: Item): unknown;
}

/** While it is shown, a hand scanner adds parts without a tap. */
export default function AddPartRow({ status, isDisabled, onAdd }: Props) {
  const { t } = useTranslation();
  const ask = useAsk();
  const { buzz } = useDevice();
  const [refusal, setRefusal] = useState<string>();
  const findPart = useFindPart(status);
  const add = useLatestCallback(onAdd);

  async function pick(code?: string) {
    setRefusal(undefined);
    const item = await ask('ItemPicker', { status, code });
    if (item) add(item);
  }

  async function scan(code: string) {
    const found = await findPart(code);
    if (found.kind === 'several') return pick(code);
    buzz(found.kind === 'one' ? 'good' : 'bad');
    setRefusal(found.kind === 'one' ? undefined : found.why);
    if (found.kind === 'one') add(found.item);
  }
  useScannedCode(isDisabled ? undefined : scan);

  return (
    <>
      <Row
        label={t('deals.addPart')}
        icon={mdiPlusCircleOutline}
        ink="accent"
        isDisabled={isDisabled}
        onPress={() => pick()}
      />
      <FieldError error={refusal} />
    </>
  );
}
