import { useTranslation } from 'react-i18next';

import { newPersonSchema } from '@unbolt/data/auth/schema';

import DoorwayButtons from '@app/features/auth/components/DoorwayButtons';
import NewPersonFields from '@app/features/auth/components/NewPersonFields';
import type { Door } from '@app/features/auth/Door';
import { useDoor } from '@app/features/auth/hooks/useDoor';
import { useForm } from '@app/hooks/useForm';

export default function NewAccountForm({
  door,
  name,
}: {
  door: Door;
  name: string;
}) {
  const { t } = useTranslation();
  const { knock, enter } = useDoor(door);
  const form = useForm({
    schema: newPersonSchema,
    initial: { name, login: '', password: '' },
    onSubmit: person =>
      enter(async () => ({
        ...person,
        ...(await knock('joinAsNewUser', person)),
      })),
  });
  return (
    <>
      <NewPersonFields form={form} />
      <DoorwayButtons
        form={form}
        label={t('members.join.action')}
        other={{ label: t('common.cancel'), onPress: door.leave }}
      />
    </>
  );
}
