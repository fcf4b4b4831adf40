import type {FC} from 'react';
import {FormSection} from '../../components/forms/FormSection';
import {LinkRow} from '../../components/forms/LinkRow';
import {Screen} from '../../components/layout/Screen';
import {TitleBar} from '../../components/layout/TitleBar';
import {useTranslate} from '../../helpers/locale';
import {useNavigator} from '../../helpers/navigation';
import {tabMessages} from '../../i18n/messages';
import {CaptureDefaults} from './CaptureDefaults';
import {GeneralSettings} from './GeneralSettings';
import {GuidanceSettings} from './GuidanceSettings';
import {messages} from './messages';
import {OutputSettings} from './OutputSettings';
import {StorageRow} from './StorageRow';

export const Settings: FC = () => {
  const translate = useTranslate(messages);
  const translateTab = useTranslate(tabMessages);
  const navigator = useNavigator();
  return (
    <Screen header={<TitleBar title={translateTab('settings')} />}>
      <CaptureDefaults />
      <GuidanceSettings />
      <OutputSettings />
      <GeneralSettings />
      <FormSection>
        <StorageRow />
        <LinkRow
          label={translate('about')}
          onPress={() => navigator.push({name: 'about', params: {}})}
        />
      </FormSection>
    </Screen>
  );
};
