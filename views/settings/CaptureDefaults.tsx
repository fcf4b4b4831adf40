import {useState, type FC} from 'react';
import {FormSection} from '../../components/forms/FormSection';
import {SelectRow} from '../../components/forms/SelectRow';
import {SwitchRow} from '../../components/forms/SwitchRow';
import {ActionSheet} from '../../components/overlays/ActionSheet';
import {CAPTURE_MODES, MEGAPIXEL_CHOICES} from '../../domain/capture/model';
import {useFormatters, useTranslate} from '../../helpers/locale';
import {useServices} from '../../helpers/services';
import {captureModeMessages, commonMessages} from '../../i18n/messages';
import {messages} from './messages';
import {useSettings} from './useSettings';

export const CaptureDefaults: FC = () => {
  const translate = useTranslate(messages);
  const translateCommon = useTranslate(commonMessages);
  const translateMode = useTranslate(captureModeMessages);
  const {formatMegapixels} = useFormatters();
  const {permissions} = useServices();
  const [settings, changeSettings] = useSettings();
  const [isLocationDenied, setIsLocationDenied] = useState(false);

  const changeSaveLocation = async (isRequested: boolean): Promise<void> => {
    const saveLocation =
      isRequested && (await permissions.request('location')) === 'granted';
    setIsLocationDenied(isRequested && !saveLocation);
    changeSettings({saveLocation});
  };

  return (
    <>
      <FormSection label={translate('captureDefaults')}>
        <SelectRow
          label={translate('mode')}
          options={CAPTURE_MODES.map(value => ({
            value,
            label: translateMode(value),
          }))}
          value={settings.captureMode}
          onChange={captureMode => changeSettings({captureMode})}
        />
        <SelectRow
          label={translate('resolution')}
          options={MEGAPIXEL_CHOICES.map(value => ({
            value,
            label: formatMegapixels(value),
          }))}
          value={settings.megapixels}
          onChange={megapixels => changeSettings({megapixels})}
        />
        <SwitchRow
          label={translate('hdr')}
          isOn={settings.hdr}
          onChange={hdr => changeSettings({hdr})}
        />
        <SwitchRow
          label={translate('raw')}
          isOn={settings.raw}
          onChange={raw => changeSettings({raw})}
        />
        <SwitchRow
          label={translate('saveLocation')}
          hint={translate('saveLocationHint')}
          isOn={settings.saveLocation}
          onChange={changeSaveLocation}
        />
      </FormSection>
      <ActionSheet
        isVisible={isLocationDenied}
        title={translate('locationDenied')}
        body={translate('locationDeniedBody')}
        actions={[
          {
            label: translateCommon('openSettings'),
            variant: 'primary',
            onPress: permissions.openSystemSettings,
          },
        ]}
        onClose={() => setIsLocationDenied(false)}
      />
    </>
  );
};
