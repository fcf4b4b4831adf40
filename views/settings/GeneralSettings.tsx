import type {FC} from 'react';
import {FormSection} from '../../components/forms/FormSection';
import {SelectRow} from '../../components/forms/SelectRow';
import {SwitchRow} from '../../components/forms/SwitchRow';
import {APPEARANCES, LANGUAGES, type Language} from '../../domain/settings';
import {useTranslate} from '../../helpers/locale';
import {useServices} from '../../helpers/services';
import {messages} from './messages';
import {useSettings} from './useSettings';

/** Each language is named in itself, so that its speakers find it. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
};

export const GeneralSettings: FC = () => {
  const translate = useTranslate(messages);
  const {device} = useServices();
  const [settings, changeSettings] = useSettings();
  return (
    <FormSection label={translate('general')}>
      <SwitchRow
        label={translate('keepAwake')}
        hint={translate('keepAwakeHint')}
        isOn={settings.keepAwake}
        onChange={keepAwake => changeSettings({keepAwake})}
      />
      <SelectRow
        label={translate('appearance')}
        options={APPEARANCES.map(value => ({value, label: translate(value)}))}
        value={settings.appearance}
        onChange={appearance => changeSettings({appearance})}
      />
      <SelectRow
        label={translate('language')}
        options={[
          {value: 'system' as const, label: translate('system')},
          ...LANGUAGES.map(value => ({value, label: LANGUAGE_NAMES[value]})),
        ]}
        value={settings.language}
        onChange={language => changeSettings({language})}
      />
      {device.automationAccess && (
        <SwitchRow
          label={translate('automation')}
          hint={translate('automationHint')}
          isOn={settings.automationEnabled}
          onChange={automationEnabled => changeSettings({automationEnabled})}
        />
      )}
    </FormSection>
  );
};
