import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {FormSection} from '../../components/forms/FormSection';
import {SegmentedRow} from '../../components/forms/SegmentedRow';
import {SelectRow} from '../../components/forms/SelectRow';
import {TextField} from '../../components/forms/TextField';
import {
  RIG_ERRORS,
  RIG_ORIENTATIONS,
  RIG_RANGES,
  SENSOR_PRESET_NAMES,
  SENSOR_PRESETS,
  type RigNumberField,
  type SensorPresetName,
} from '../../domain/capture/rig';
import {useTranslate} from '../../helpers/locale';
import {SPACING} from '../../helpers/theme';
import {rigErrorMessages, rigMessages, sensorMessages} from './messages';
import type {RigForm} from './useRigForm';

const NumberField: FC<{form: RigForm; name: RigNumberField}> = ({
  form: {formik},
  name,
}) => {
  const translate = useTranslate(rigMessages);
  const translateError = useTranslate(rigErrorMessages);
  const error = RIG_ERRORS.find(code => code === formik.errors[name]);
  return (
    <TextField
      label={translate(name)}
      unit={name === 'overlapPct' ? '%' : translate('millimetres')}
      value={formik.values[name]}
      error={error && translateError(error, RIG_RANGES[name])}
      onChangeText={formik.handleChange(name)}
      inputMode="decimal"
      returnKeyType="done"
      maxLength={7}
      selectTextOnFocus
      style={styles.field}
    />
  );
};

/** Shows the preset that the two sensor fields match, or "Custom". */
const SensorRow: FC<{form: RigForm}> = ({form: {formik, formatField}}) => {
  const translate = useTranslate(rigMessages);
  const translateSensor = useTranslate(sensorMessages);
  const getFieldValues = (name: SensorPresetName) => ({
    sensorWmm: formatField(SENSOR_PRESETS[name].sensorWmm),
    sensorHmm: formatField(SENSOR_PRESETS[name].sensorHmm),
  });
  const matchingName = SENSOR_PRESET_NAMES.find(name => {
    const {sensorWmm, sensorHmm} = getFieldValues(name);
    return (
      sensorWmm === formik.values.sensorWmm &&
      sensorHmm === formik.values.sensorHmm
    );
  });
  const presetOptions = SENSOR_PRESET_NAMES.map(name => {
    const {sensorWmm: width, sensorHmm: height} = getFieldValues(name);
    return {
      value: name,
      label: translateSensor(name),
      hint: translate('sensorSize', {width, height}),
    };
  });
  const chooseSensor = (name: SensorPresetName | 'custom'): void => {
    if (name !== 'custom') {
      formik.setValues({...formik.values, ...getFieldValues(name)});
    } else if (matchingName) {
      formik.setValues({...formik.values, sensorWmm: '', sensorHmm: ''});
    }
  };
  return (
    <SelectRow<SensorPresetName | 'custom'>
      label={translate('sensor')}
      options={[
        ...presetOptions,
        {value: 'custom', label: translate('customSensor')},
      ]}
      value={matchingName ?? 'custom'}
      onChange={chooseSensor}
    />
  );
};

export const RigFields: FC<{form: RigForm}> = ({form}) => {
  const translate = useTranslate(rigMessages);
  const {formik} = form;
  return (
    <FormSection label={translate('camera')}>
      <View style={styles.pair}>
        <NumberField form={form} name="focalMm" />
        <NumberField form={form} name="overlapPct" />
      </View>
      <View>
        <SensorRow form={form} />
        <View style={[styles.pair, styles.sensorPair]}>
          <NumberField form={form} name="sensorWmm" />
          <NumberField form={form} name="sensorHmm" />
        </View>
      </View>
      <SegmentedRow
        label={translate('orientation')}
        options={RIG_ORIENTATIONS.map(value => ({
          value,
          label: translate(value),
        }))}
        value={formik.values.orientation}
        onChange={formik.handleChange('orientation')}
      />
    </FormSection>
  );
};

const styles = StyleSheet.create({
  pair: {
    flexDirection: 'row',
    gap: SPACING.m,
    paddingTop: SPACING.m,
    paddingBottom: SPACING.l,
  },
  sensorPair: {paddingTop: 0},
  field: {flex: 1},
});
