import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiLockOutline } from '@mdi/js';

import type { RegionField } from '@unbolt/data/setup/schema';

import EmptyState from '@app/components/EmptyState';
import PickerSheet from '@app/components/list/PickerSheet';
import Sheet from '@app/components/page/Sheet';
import { usePrompts } from '@app/components/prompts/prompts';
import { useCommand } from '@app/data/hooks/useCommand';
import { useNotices } from '@app/data/hooks/useNotices';
import { useRead } from '@app/data/hooks/useRead';
import { useMember } from '@app/data/session/member';
import type { Language } from '@app/locales/createI18n';

import { useChoiceRows } from '../hooks/useChoiceRows';

export default function RegionPicker({ field }: { field: RegionField }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = usePrompts();
  const { tellFailure } = useNotices();
  const save = useCommand('saveCompany');
  const chosen = useMember()[field];
  const read = useRead('getRegionChoices', {
    language: i18n.language as Language,
  });

  async function choose(value: string) {
    if (value !== chosen) {
      const isSure = await confirm({
        title: t('setup.change.title', { value: value.replaceAll('_', ' ') }),
        text: t(`setup.change.${field}`),
        action: t('setup.change.action'),
      });
      if (!isSure) return;
      await save.run({ [field]: value });
    }
    if (navigation.isFocused()) navigation.goBack();
  }
  const { title, search, rows } = useChoiceRows(
    field,
    read,
    chosen,
    value => void choose(value).catch(tellFailure),
  );

  return read.data?.isFixed ? (
    <Sheet title={title} exitLabel={t('common.close')}>
      <EmptyState
        icon={mdiLockOutline}
        title={chosen.replaceAll('_', ' ')}
        hint={t('problems.region_fixed')}
      />
    </Sheet>
  ) : (
    <PickerSheet title={title} search={search} {...rows} />
  );
}
