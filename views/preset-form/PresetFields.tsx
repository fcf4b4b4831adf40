import type {FormikProps} from 'formik';
import type {FC} from 'react';
import {FormSection} from '../../components/forms/FormSection';
import {SegmentedControl} from '../../components/forms/SegmentedControl';
import {SliderRow} from '../../components/forms/SliderRow';
import {SwitchRow} from '../../components/forms/SwitchRow';
import {TextField} from '../../components/forms/TextField';
import {
  EXPORT_FORMATS,
  FORMAT_NAMES,
  isLossyFormat,
  PRESET_LIMITS,
} from '../../domain/presets';
import {useFormatters, useTranslate} from '../../helpers/locale';
import {messages} from './messages';
import type {PresetValues} from './presetValues';

export const PresetFields: FC<{form: FormikProps<PresetValues>}> = ({form}) => {
  const translate = useTranslate(messages);
  const {formatNumber} = useFormatters();
  const {values, errors, touched, setFieldValue} = form;

  const getTextProps = (field: 'name' | 'longEdgeText') => ({
    value: values[field],
    error: touched[field] ? errors[field] : undefined,
    onChangeText: (text: string) => setFieldValue(field, text),
    onBlur: () => form.setFieldTouched(field),
  });

  return (
    <>
      <TextField
        label={translate('name')}
        maxLength={PRESET_LIMITS.maxNameLength}
        {...getTextProps('name')}
      />
      <SegmentedControl
        accessibilityLabel={translate('format')}
        options={EXPORT_FORMATS.map(value => ({
          value,
          label: FORMAT_NAMES[value],
        }))}
        value={values.format}
        onChange={format => setFieldValue('format', format)}
      />
      <FormSection>
        {isLossyFormat(values.format) && (
          <SliderRow
            label={translate('quality')}
            value={values.quality}
            range={PRESET_LIMITS.quality}
            formatValue={formatNumber}
            onChange={quality => setFieldValue('quality', quality)}
          />
        )}
        <SwitchRow
          label={translate('fullSize')}
          hint={translate('fullSizeHint')}
          isOn={values.isFullSize}
          onChange={isFullSize => setFieldValue('isFullSize', isFullSize)}
        />
      </FormSection>
      {!values.isFullSize && (
        <TextField
          label={translate('longEdge')}
          unit="px"
          inputMode="numeric"
          {...getTextProps('longEdgeText')}
        />
      )}
    </>
  );
};
