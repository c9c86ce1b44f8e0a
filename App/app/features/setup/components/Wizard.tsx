import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { newPersonSchema } from '@unbolt/data/auth/schema';
import {
  firstPlacesSchema,
  newCompanySchema,
  type RegionField,
  type SetupChoices,
} from '@unbolt/data/setup/schema';

import PickerField from '@app/components/form/PickerField';
import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import Doorway from '@app/features/auth/components/Doorway';
import DoorwayButtons from '@app/features/auth/components/DoorwayButtons';
import NewPersonFields from '@app/features/auth/components/NewPersonFields';
import ServerNotice from '@app/features/auth/components/ServerNotice';
import type { Door } from '@app/features/auth/Door';
import { useDoor } from '@app/features/auth/hooks/useDoor';
import { outlastDoubleTap } from '@app/hooks/doubleTap';
import { useBackButton } from '@app/hooks/useBackButton';
import { useForm } from '@app/hooks/useForm';

import ChoiceList from './ChoiceList';

const pages = ['company', 'places', 'owner'] as const;

export default function Wizard({
  door,
  choices,
}: {
  door: Door;
  choices: SetupChoices;
}) {
  const { t } = useTranslation();
  const { knock, enter } = useDoor(door);
  const [page, setPage] = useState<(typeof pages)[number]>('company');
  const [picking, setPicking] = useState<RegionField>();
  const index = pages.indexOf(page);
  const previous = pages[index - 1];
  useBackButton(previous && (() => setPage(previous)));
  const turnTo = (next: typeof page) => () =>
    outlastDoubleTap(Promise.resolve(next)).then(setPage);

  const company = useForm({
    schema: newCompanySchema,
    initial: { name: '', ...choices.suggested },
    onSubmit: turnTo('places'),
  });
  const places = useForm({
    schema: firstPlacesSchema,
    initial: {
      warehouse: t('setup.firstWarehouse'),
      desk: t('setup.firstDesk'),
    },
    onSubmit: turnTo('owner'),
  });
  const owner = useForm({
    schema: newPersonSchema,
    initial: { name: '', login: '', password: '' },
    onSubmit: person =>
      enter(async () => {
        await knock('claimServer', {
          ...company.values,
          ...places.values,
          owner: person,
        });
        return person;
      }),
  });

  if (picking) {
    return (
      <ChoiceList
        field={picking}
        choices={choices}
        chosen={company.values[picking]}
        onChoose={value => {
          company.change({ [picking]: value });
          setPicking(undefined);
        }}
      />
    );
  }

  const picker = (field: RegionField) => (
    <PickerField
      label={t(`settings.${field}`)}
      value={company.values[field].replaceAll('_', ' ')}
      error={company.field(field).error}
      onPress={() => setPicking(field)}
    />
  );
  return (
    <Doorway
      title={t(`setup.${page}.title`)}
      subtitle={t('setup.page', { number: index + 1, total: pages.length })}
    >
      {page === 'company' && (
        <Group footer={t('setup.company.hint')}>
          <TextField
            label={t('settings.fields.name')}
            autoComplete="organization"
            onSubmitEditing={company.submit}
            {...company.field('name')}
          />
          {picker('timeZone')}
          {picker('currency')}
        </Group>
      )}
      {page === 'places' && (
        <Group footer={t('setup.places.hint')}>
          <TextField
            label={t('setup.warehouse')}
            {...places.field('warehouse')}
          />
          <TextField
            label={t('setup.desk')}
            onSubmitEditing={places.submit}
            {...places.field('desk')}
          />
        </Group>
      )}
      {page === 'owner' && (
        <>
          <NewPersonFields form={owner} />
          <ServerNotice serverUrl={door.serverUrl} />
        </>
      )}
      <DoorwayButtons
        form={{ company, places, owner }[page]}
        label={t(page === 'owner' ? 'setup.finish' : 'setup.next')}
        other={
          owner.failure?.code === 'link_spent'
            ? { label: t('auth.openApp'), onPress: door.leave }
            : previous && {
                label: t('common.back'),
                onPress: () => setPage(previous),
              }
        }
      />
    </Doorway>
  );
}
