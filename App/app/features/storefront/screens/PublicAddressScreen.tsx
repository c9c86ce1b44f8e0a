import { useTranslation } from 'react-i18next';

import FormSheet from '@app/components/form/FormSheet';
import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import { useCommandForm } from '@app/hooks/useCommandForm';
import type { Routes } from '@app/routes';

export default function PublicAddressScreen({ slug }: Routes['PublicAddress']) {
  const { t } = useTranslation();
  const form = useCommandForm('saveSite', {}, { slug });
  const label = t('storefront.site.slug');
  return (
    <FormSheet title={label} form={form} needsConnection>
      <Group footer={t('storefront.site.slugHint')}>
        <TextField
          label={label}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          inputMode="url"
          {...form.field('slug')}
        />
      </Group>
    </FormSheet>
  );
}
