import { useTranslation } from 'react-i18next';

import { api } from '@unbolt/data/api';

import FormSheet from '@app/components/form/FormSheet';
import { useCommand } from '@app/data/hooks/useCommand';
import PlaceFields from '@app/features/warehouses/components/PlaceFields';
import { useWarehouses } from '@app/features/warehouses/hooks/useWarehouses';
import { useAnswer } from '@app/hooks/useAsk';
import { useForm } from '@app/hooks/useForm';

export default function MoveScreen({ ids }: { ids: string[] }) {
  const { t } = useTranslation();
  const answer = useAnswer('Move');
  const move = useCommand('moveItems');
  const [first] = useWarehouses().options;
  const form = useForm({
    schema: api.moveItems.input,
    initial: {
      ids,
      warehouseId: first?.value ?? '',
      shelfId: null as string | null,
    },
    onSubmit: async target => answer((await move.run(target)).data),
  });
  return (
    <FormSheet
      title={t('items.moveTitle', { count: ids.length })}
      submitLabel={t('items.move')}
      form={form}
      needsConnection
      isThrowaway
    >
      <PlaceFields
        warehouse={form.field('warehouseId')}
        shelf={form.field('shelfId')}
      />
    </FormSheet>
  );
}
