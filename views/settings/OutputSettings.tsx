import type {FC} from 'react';
import {FormSection} from '../../components/forms/FormSection';
import {LinkRow} from '../../components/forms/LinkRow';
import {SelectRow} from '../../components/forms/SelectRow';
import {usePresetOptions} from '../../components/forms/usePresetOptions';
import {useTranslate} from '../../helpers/locale';
import {useNavigator} from '../../helpers/navigation';
import {messages} from './messages';
import {useSettings} from './useSettings';

export const OutputSettings: FC = () => {
  const translate = useTranslate(messages);
  const navigator = useNavigator();
  const [settings, changeSettings] = useSettings();
  return (
    <FormSection label={translate('output')}>
      <SelectRow
        label={translate('exportPreset')}
        options={usePresetOptions()}
        value={settings.defaultPresetId}
        onChange={defaultPresetId => changeSettings({defaultPresetId})}
      />
      <LinkRow
        label={translate('editPresets')}
        onPress={() => navigator.push({name: 'presetList', params: {}})}
      />
    </FormSection>
  );
};
