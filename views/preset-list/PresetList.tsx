import type {FC} from 'react';
import {FormSection} from '../../components/forms/FormSection';
import {LinkRow} from '../../components/forms/LinkRow';
import {usePresetOptions} from '../../components/forms/usePresetOptions';
import {IconButton} from '../../components/icons/IconButton';
import {Screen} from '../../components/layout/Screen';
import {TopBar} from '../../components/layout/TopBar';
import {useTranslate} from '../../helpers/locale';
import {useNavigator} from '../../helpers/navigation';
import {messages} from './messages';

export const PresetList: FC = () => {
  const translate = useTranslate(messages);
  const navigator = useNavigator();
  const presetOptions = usePresetOptions();
  const openForm = (presetId?: string): void =>
    navigator.push({name: 'presetForm', params: {presetId}});
  return (
    <Screen
      header={
        <TopBar
          title={translate('title')}
          action={
            <IconButton
              icon="plus"
              variant="plain"
              accessibilityLabel={translate('add')}
              onPress={openForm}
            />
          }
        />
      }>
      <FormSection footnote={translate('footnote')}>
        {presetOptions.map(({value, label, hint}) => (
          <LinkRow
            key={value}
            label={label}
            hint={hint}
            onPress={() => openForm(value)}
          />
        ))}
      </FormSection>
    </Screen>
  );
};
