import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {FormSection} from '../../components/forms/FormSection';
import {SegmentedControl} from '../../components/forms/SegmentedControl';
import {SelectRow} from '../../components/forms/SelectRow';
import {SwitchRow} from '../../components/forms/SwitchRow';
import type {Option} from '../../components/forms/option';
import {usePresetOptions} from '../../components/forms/usePresetOptions';
import {SectionLabel} from '../../components/layout/SectionLabel';
import {Text} from '../../components/Text';
import {PROJECTIONS, type Projection} from '../../domain/panorama';
import {FORMAT_NAMES, isLossyFormat} from '../../domain/presets';
import {useTranslate} from '../../helpers/locale';
import {SPACING} from '../../helpers/theme';
import {projectionLimitMessages, projectionMessages} from '../../i18n/messages';
import {messages} from './messages';
import type {StitchForm} from './useStitchForm';

const SWITCH_KEYS = ['deghost', 'exposureMatch', 'autoCrop'] as const;

type ProjectionChoice = Projection | 'automatic';

export const StitchOptionsForm: FC<{form: StitchForm}> = ({
  form: {options, preset, groups = [], changeOptions},
}) => {
  const translate = useTranslate(messages);
  const translateProjection = useTranslate(projectionMessages);
  const translateLimit = useTranslate(projectionLimitMessages);
  const presetOptions = usePresetOptions();

  const projectionOptions = PROJECTIONS.map(
    (value): Option<ProjectionChoice> => {
      const limit = groups
        .map(({projectionLimits}) => projectionLimits[value])
        .find(Boolean);
      return {
        value,
        label: translateProjection(value),
        isDisabled: !!limit,
        hint: limit ? translateLimit(limit) : undefined,
      };
    },
  );
  const limitReasons = [
    ...new Set(projectionOptions.map(({hint}) => hint).filter(Boolean)),
  ];
  const limitNote =
    limitReasons.length > 1 ? translate('sphericalOnly') : limitReasons.at(0);
  const changeProjection = (choice: ProjectionChoice): void =>
    changeOptions({projection: choice === 'automatic' ? null : choice});
  const hasSeveralGroups = groups.length > 1;
  const isHdr = groups.some(({brackets}) => brackets.length > 0);
  const hdrNote = translate(
    isLossyFormat(preset.format) ? 'hdrToneMapped' : 'hdrKept',
    {format: FORMAT_NAMES[preset.format]},
  );

  return (
    <>
      {!hasSeveralGroups && (
        <View style={styles.section}>
          <SectionLabel label={translate('projection')} />
          <SegmentedControl
            accessibilityLabel={translate('projection')}
            options={projectionOptions}
            value={
              options.projection ??
              groups.at(0)?.recommendedProjection ??
              'automatic'
            }
            onChange={changeProjection}
          />
          {limitNote && (
            <Text
              variant="secondary"
              color="secondaryText"
              style={styles.footnote}>
              {limitNote}
            </Text>
          )}
        </View>
      )}
      <FormSection footnote={isHdr ? hdrNote : undefined}>
        {hasSeveralGroups && (
          <SelectRow
            label={translate('projection')}
            options={[
              {
                value: 'automatic',
                label: translate('automatic'),
                hint: translate('automaticHint'),
              },
              ...projectionOptions,
            ]}
            value={options.projection ?? 'automatic'}
            onChange={changeProjection}
          />
        )}
        {SWITCH_KEYS.map(key => (
          <SwitchRow
            key={key}
            label={translate(key)}
            isOn={options[key]}
            onChange={isOn => changeOptions({[key]: isOn})}
          />
        ))}
        <SelectRow
          label={translate('preset')}
          options={presetOptions}
          value={options.presetId}
          onChange={presetId => changeOptions({presetId})}
        />
      </FormSection>
    </>
  );
};

const styles = StyleSheet.create({
  section: {gap: SPACING.s},
  footnote: {paddingHorizontal: SPACING.xs},
});
