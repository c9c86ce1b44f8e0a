import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import ChoiceField from '@app/components/form/ChoiceField';
import Group from '@app/components/Group';
import { optionsOf } from '@app/components/prompts/useChoiceMenu';
import NotificationsRow from '@app/features/notifications/components/NotificationsRow';
import { type Language, languageNames } from '@app/locales/createI18n';

import { preferencesChanged, selectPreferences } from '../slice';

const languages = Object.keys(languageNames) as Language[];
const looks = ['light', 'dark'] as const;

export default function DeviceSettings() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const preferences = useSelector(selectPreferences);
  return (
    <Group caption={t('settings.device')}>
      <NotificationsRow />
      <ChoiceField
        label={t('settings.language')}
        none={t('settings.automatic')}
        options={optionsOf(languages, language => languageNames[language])}
        value={preferences.language}
        onChange={language => dispatch(preferencesChanged({ language }))}
      />
      <ChoiceField
        label={t('settings.appearance')}
        none={t('settings.automatic')}
        options={optionsOf(looks, look => t(`settings.${look}`))}
        value={preferences.appearance}
        onChange={appearance => dispatch(preferencesChanged({ appearance }))}
      />
    </Group>
  );
}
