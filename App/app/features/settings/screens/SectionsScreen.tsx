import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiInformationOutline } from '@mdi/js';

import { companySchema } from '@unbolt/data/companies/schema';
import { type Section, sectionGroups, sections } from '@unbolt/data/rights';

import Banner from '@app/components/Banner';
import FormSheet from '@app/components/form/FormSheet';
import SwitchField from '@app/components/form/SwitchField';
import Group from '@app/components/Group';
import { useCommand } from '@app/data/hooks/useCommand';
import { useMember } from '@app/data/session/member';
import { useSectionTitles } from '@app/hooks/useEntrances';
import { useForm } from '@app/hooks/useForm';

const groups = [...new Set(Object.values(sectionGroups))];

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

  const turn = (section: Section, isOn: boolean) =>
    onChange(
      sections.filter(each =>
        each === section ? isOn : enabled.includes(each),
      ),
    );

  return (
    <FormSheet title={t('settings.sections')} form={form} needsConnection>
      <Banner
        tone="accent"
        icon={mdiInformationOutline}
        text={t('settings.sectionsHint')}
      />
      {groups.map(group => (
        <Group key={group} caption={t(`common.groups.${group}`)}>
          {[...titles].map(
            ([section, title]) =>
              sectionGroups[section] === group && (
                <SwitchField
                  key={section}
                  label={t(title)}
                  value={enabled.includes(section)}
                  onChange={isOn => turn(section, isOn)}
                />
              ),
          )}
        </Group>
      ))}
    </FormSheet>
  );
}
