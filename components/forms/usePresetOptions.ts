import {useFormatters} from '../../helpers/locale';
import {useAppSelector} from '../../store/hooks';
import {selectPresets} from '../../store/presets';
import type {Option} from './option';

/** Returns each export preset as an option whose value is its id. */
export const usePresetOptions = (): Option<string>[] => {
  const {formatPresetName, formatPresetSummary} = useFormatters();
  return useAppSelector(selectPresets).map(preset => ({
    value: preset.id,
    label: formatPresetName(preset),
    hint: formatPresetSummary(preset),
  }));
};
