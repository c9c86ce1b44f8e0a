import { useTranslation } from 'react-i18next';

import {
  blankDonor,
  type Donor,
  type DonorFields,
  donorFields,
  drives,
  gearboxes,
  steeringSides,
} from '@unbolt/data/donors/schema';

import ChoiceField from '@app/components/form/ChoiceField';
import FormSheet from '@app/components/form/FormSheet';
import MoneyField from '@app/components/form/MoneyField';
import NumberField from '@app/components/form/NumberField';
import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import Columns from '@app/components/page/Columns';
import { optionsOf } from '@app/components/prompts/useChoiceMenu';
import Text from '@app/components/Text';
import { useCan } from '@app/data/session/member';
import { useEditor } from '@app/hooks/useEditor';

import { useDonorViews } from '../hooks/useDonorViews';

interface Props {
  title: string;
  donor: Donor | undefined;
  onSaved(donor: Donor): void;
}

export default function DonorForm({ title, donor, onSaved }: Props) {
  const { t } = useTranslation();
  const views = useDonorViews();
  const seesCosts = useCan('costs.read');
  const form = useEditor('saveDonor', {
    fields: donorFields,
    record: donor,
    blank: blankDonor,
    onSaved,
  });
  const field = <Name extends keyof DonorFields>(name: Name) => ({
    label: views[name].label,
    ...form.field(name),
  });

  return (
    <FormSheet title={title} form={form} size="wide">
      <Columns>
        <>
          <Group caption={t('donors.car')}>
            <TextField
              {...field('make')}
              autoCapitalize="words"
              autoFocus={!donor}
            />
            <TextField {...field('model')} autoCapitalize="words" />
            <TextField {...field('generation')} />
            <NumberField {...field('year')} />
            <TextField {...field('body')} isCode />
            <TextField {...field('engine')} isCode />
          </Group>
          <Group caption={t('donors.equipment')}>
            <TextField {...field('trim')} />
            <ChoiceField
              {...field('steering')}
              none
              options={optionsOf(steeringSides, side =>
                t(`donors.steering.${side}`),
              )}
            />
            <ChoiceField
              {...field('drive')}
              none
              options={optionsOf(drives, drive => t(`donors.drive.${drive}`))}
            />
            <ChoiceField
              {...field('gearbox')}
              none
              options={optionsOf(gearboxes, gearbox =>
                t(`donors.gearbox.${gearbox}`),
              )}
            />
          </Group>
        </>
        <>
          <Group caption={t('donors.identity')}>
            <TextField {...field('vin')} isCode />
            <TextField {...field('plate')} isCode />
            <TextField {...field('color')} />
            <TextField {...field('paintCode')} isCode />
            <NumberField
              {...field('mileageKm')}
              trailing={<Text ink="secondary">{t('donors.km')}</Text>}
            />
          </Group>
          <Group caption={t('donors.inYard')}>
            <TextField
              {...field('number')}
              placeholder={donor?.number || t('donors.nextNumber')}
            />
            {seesCosts && <MoneyField {...field('purchaseCost')} />}
            <TextField {...field('comment')} multiline />
            <TextField {...field('note')} multiline />
          </Group>
        </>
      </Columns>
    </FormSheet>
  );
}
