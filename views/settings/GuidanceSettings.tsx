import type {FC} from 'react';
import {FormSection} from '../../components/forms/FormSection';
import {SliderRow} from '../../components/forms/SliderRow';
import {SETTING_RANGES} from '../../domain/settings';
import {useFormatters, useTranslate} from '../../helpers/locale';
import {messages} from './messages';
import {useSettings} from './useSettings';

export const GuidanceSettings: FC = () => {
  const translate = useTranslate(messages);
  const {formatNumber, formatPercent} = useFormatters();
  const [settings, changeSettings] = useSettings();
  return (
    <FormSection label={translate('guidance')}>
      <SliderRow
        label={translate('overlap')}
        hint={translate('overlapHint')}
        value={settings.overlapPct}
        range={SETTING_RANGES.overlapPct}
        formatValue={formatPercent}
        onChange={overlapPct => changeSettings({overlapPct})}
      />
      <SliderRow
        label={translate('blurThreshold')}
        hint={translate('blurThresholdHint')}
        value={settings.blurThreshold}
        range={SETTING_RANGES.blurThreshold}
        formatValue={formatNumber}
        onChange={blurThreshold => changeSettings({blurThreshold})}
      />
      <SliderRow
        label={translate('steadiness')}
        hint={translate('steadinessHint')}
        value={settings.steadinessThresholdDegPerS}
        range={SETTING_RANGES.steadinessThresholdDegPerS}
        formatValue={value =>
          translate('degreesPerSecond', {value: formatNumber(value, 1)})
        }
        onChange={steadinessThresholdDegPerS =>
          changeSettings({steadinessThresholdDegPerS})
        }
      />
    </FormSection>
  );
};
