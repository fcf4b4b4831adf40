import {nanoid} from '@reduxjs/toolkit';
import {useFormik} from 'formik';
import {useState, type FC} from 'react';
import {Button} from '../../components/Button';
import {Screen} from '../../components/layout/Screen';
import {TopBar} from '../../components/layout/TopBar';
import {ConfirmSheet} from '../../components/overlays/ConfirmSheet';
import {useSaveSlice} from '../../components/overlays/useSaveSlice';
import {
  BUILT_IN_PRESETS,
  findBuiltInPreset,
  PRESET_LIMITS,
} from '../../domain/presets';
import {useFormatters, useTranslate} from '../../helpers/locale';
import {useBackHandler, useNavigator} from '../../helpers/navigation';
import {commonMessages} from '../../i18n/messages';
import type {ScreenParams} from '../../services/navigation';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  presetDeleted,
  presetSaved,
  presetsPersistence,
  selectPreset,
} from '../../store/presets';
import {messages} from './messages';
import {PresetFields} from './PresetFields';
import {
  convertToPreset,
  convertToValues,
  isValidField,
  type PresetValues,
} from './presetValues';

export const PresetForm: FC<ScreenParams['presetForm']> = ({presetId = ''}) => {
  const translate = useTranslate(messages);
  const translateCommon = useTranslate(commonMessages);
  const {formatPresetName} = useFormatters();
  const navigator = useNavigator();
  const dispatch = useAppDispatch();
  const savePresets = useSaveSlice(presetsPersistence.key);
  const preset = useAppSelector(state => selectPreset(state, presetId));
  const builtInPreset = findBuiltInPreset(presetId);
  const [question, setQuestion] = useState<'delete' | 'discard' | null>(null);

  const [initialValues] = useState(() =>
    convertToValues(
      preset
        ? {...preset, name: formatPresetName(preset)}
        : {...BUILT_IN_PRESETS[0], id: nanoid(), name: ''},
    ),
  );

  const form = useFormik<PresetValues>({
    initialValues,
    validate: values => ({
      ...(!isValidField(values, 'name') && {name: translate('nameError')}),
      ...(!isValidField(values, 'maxLongEdge') && {
        longEdgeText: translate('longEdgeError', PRESET_LIMITS.longEdgePx),
      }),
    }),
    onSubmit: async values => {
      // An unchanged built-in name is stored untranslated, so that it still follows the language.
      const name =
        preset && values.name === initialValues.name
          ? preset.name
          : values.name;
      dispatch(presetSaved(convertToPreset({...values, name})));
      if (await savePresets()) {
        navigator.pop();
      }
    },
  });

  const leaveForm = (): void =>
    form.dirty ? setQuestion('discard') : navigator.pop();
  const removePreset = (): void => {
    dispatch(presetDeleted(presetId));
    navigator.pop();
  };
  useBackHandler(form.dirty, leaveForm);

  return (
    <Screen
      header={
        <TopBar
          title={translate(presetId ? 'editTitle' : 'newTitle')}
          onBack={leaveForm}
          action={
            <Button
              label={translateCommon('save')}
              variant="plain"
              onPress={form.submitForm}
            />
          }
        />
      }>
      <PresetFields form={form} />
      {builtInPreset && preset !== builtInPreset && (
        <Button
          label={translate('restore')}
          variant="secondary"
          onPress={removePreset}
        />
      )}
      {preset && !builtInPreset && (
        <Button
          label={translate('deletePreset')}
          variant="destructive"
          onPress={() => setQuestion('delete')}
        />
      )}
      <ConfirmSheet
        isVisible={question === 'delete'}
        title={translate('deleteTitle', {name: initialValues.name})}
        body={translate('deleteBody')}
        confirmLabel={translateCommon('delete')}
        onConfirm={removePreset}
        onClose={() => setQuestion(null)}
      />
      <ConfirmSheet
        isVisible={question === 'discard'}
        title={translate('discardTitle')}
        confirmLabel={translateCommon('discard')}
        dismissLabel={translateCommon('keepEditing')}
        onConfirm={navigator.pop}
        onClose={() => setQuestion(null)}
      />
    </Screen>
  );
};
