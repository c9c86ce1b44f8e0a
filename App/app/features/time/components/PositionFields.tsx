import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { mdiCrosshairsGps } from '@mdi/js';

import { requireOnSite, whyFixFails } from '@unbolt/data/time/whereabouts';
import type { blankWarehouse } from '@unbolt/data/warehouses/schema';

import FailureBanner from '@app/components/FailureBanner';
import NumberField from '@app/components/form/NumberField';
import ParsedField from '@app/components/form/ParsedField';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { type Form, Unreadable } from '@app/hooks/useForm';
import { useRefusal } from '@app/hooks/useRefusal';

import { useLocating } from '../hooks/useLocating';
import NoLocation from './NoLocation';

function parseDegrees(text: string) {
  const typed = text.trim().replace(',', '.').replace('−', '-');
  if (!typed) return null;
  return /^-?\d+\.?\d*$/.test(typed)
    ? Number(typed)
    : new Unreadable('not_number');
}

/** To about ten centimetres. */
const rounded = (degrees: number) => Number(degrees.toFixed(6));

/** Where a warehouse is, for the check of arrivals. */
export default function PositionFields({
  form,
}: {
  form: Form<typeof blankWarehouse>;
}) {
  const { t } = useTranslation();
  const { locate, barrier } = useLocating();
  const { failure, attempt } = useRefusal();
  const [isLocating, setIsLocating] = useState(false);

  async function takeOwnPosition() {
    setIsLocating(true);
    const { fix, isBarred } = await locate().finally(() =>
      setIsLocating(false),
    );
    if (isBarred) return;
    requireOnSite({ doubt: whyFixFails(fix) });
    if (fix) form.change({ lat: rounded(fix.lat), lng: rounded(fix.lng) });
  }

  return (
    <>
      <Group
        caption={t('time.position.title')}
        footer={t('time.position.hint')}
      >
        <Row
          icon={mdiCrosshairsGps}
          ink="accent"
          label={t(isLocating ? 'time.locating' : 'time.position.here')}
          isDisabled={isLocating}
          onPress={() => attempt(takeOwnPosition)}
        />
        {(['lat', 'lng'] as const).map(name => (
          <ParsedField<number | null>
            key={name}
            label={t(`time.position.${name}`)}
            // The decimal pad has no minus for the south and the west.
            keyboardType="numbers-and-punctuation"
            parse={parseDegrees}
            format={degrees => String(degrees ?? '')}
            {...form.field(name)}
          />
        ))}
        <NumberField
          label={t('time.position.radius')}
          {...form.fieldAt<number | null>('radiusM')}
        />
      </Group>
      <NoLocation why={barrier} />
      <FailureBanner failure={failure} />
    </>
  );
}
