import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { companySchema } from '@unbolt/data/companies/schema';
import { sections } from '@unbolt/data/rights';

import FormSheet from '@app/components/form/FormSheet';
import SwitchField from '@app/components/form/SwitchField';
import Group from '@app/components/Group';
import { useCommand } from '@app/data/hooks/useCommand';
import { useMember } from '@app/data/session/member';
import { useSectionTitles } from '@app/hooks/useEntrances';
import { useForm } from '@app/hooks/useForm';

export default function SectionsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const titles = useSectionTitles();
  const save = useCommand('saveCompany');
  const form = useForm({
    schema: companySchema.pick({ enabledSections: true }),
    initial: { enabledSections: useMember().enabledSections },
    onSubmit: values => save.run(values).then(() => navigation.goBack()),
  });
  const { value: enabled, onChange } = form.field('enabledSections');

  return (
    <FormSheet title={t('settings.sections')} form={form}>
      <Group footer={t('settings.sectionsHint')}>
        {[...titles].map(([section, title]) => (
          <SwitchField
            key={section}
            label={t(title)}
            value={enabled.includes(section)}
            onChange={isOn =>
              onChange(
                sections.filter(each =>
                  each === section ? isOn : enabled.includes(each),
                ),
              )
            }
          />
        ))}
      </Group>
    </FormSheet>
  );
}
