import {useEffect, useState, type FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {OptionList} from '../../components/forms/OptionList';
import {Sheet} from '../../components/overlays/Sheet';
import {useSheetAction} from '../../components/overlays/useSheetAction';
import type {PanoramaEdit} from '../../domain/panorama';
import type {ExportPreset} from '../../domain/presets';
import {getEncoding, type OutputEncoding} from '../../domain/stitching';
import {useFormatters, useTranslate} from '../../helpers/locale';
import {SPACING} from '../../helpers/theme';
import type {OutputEstimate} from '../../services/engine/compositingRequests';
import {estimateExport, type PanoramaModel} from '../../store/editor/previews';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectDefaultPreset, selectPresets} from '../../store/presets';
import {messages} from './messages';
import type {Destination} from './useRenderJob';

/** Returns one estimate a preset; none until they are known, or if they fail. */
const useEstimates = (
  model: PanoramaModel,
  edit: PanoramaEdit,
  presets: ExportPreset[],
  isEnabled: boolean,
): OutputEstimate[] => {
  const dispatch = useAppDispatch();
  const [estimates, setEstimates] = useState<OutputEstimate[]>([]);
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    let isCurrent = true;
    Promise.all(
      presets.map(preset =>
        dispatch(estimateExport(model, edit, getEncoding(preset))),
      ),
    )
      .catch(() => [])
      .then(results => isCurrent && setEstimates(results));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, edit, isEnabled, model, presets]);
  return estimates;
};

interface ExportSheetProps {
  isVisible: boolean;
  model: PanoramaModel;
  edit: PanoramaEdit;
  initialPresetId: string;
  onExport: (destination: Destination, encoding: OutputEncoding) => void;
  onClose: () => void;
}

export const ExportSheet: FC<ExportSheetProps> = ({
  isVisible,
  model,
  edit,
  initialPresetId,
  onExport,
  onClose,
}) => {
  const translate = useTranslate(messages);
  const {formatBitDepth, formatBytes, formatPixelSize, formatPresetName} =
    useFormatters();
  const presets = useAppSelector(selectPresets);
  const defaultPreset = useAppSelector(selectDefaultPreset);
  const [presetId, setPresetId] = useState(initialPresetId);
  const preset = presets.find(({id}) => id === presetId) ?? defaultPreset;
  const estimates = useEstimates(model, edit, presets, isVisible);
  const {closeAndRun, onHidden} = useSheetAction(onClose);

  const describeEstimate = (estimate: OutputEstimate | undefined): string => {
    if (!estimate) {
      // Holds the line, so that the rows keep their height.
      return '\u00a0';
    }
    return estimate.exceededLimitPx === null
      ? translate('estimate', {
          pixelSize: formatPixelSize(estimate.geometry),
          bitDepth: formatBitDepth(estimate.bitDepth),
          fileSize: formatBytes(estimate.fileBytes),
        })
      : translate('tooLargeForPreset');
  };
  const exportTo = (destination: Destination): void =>
    closeAndRun(() => onExport(destination, getEncoding(preset)));

  return (
    <Sheet
      title={translate('exportPreset')}
      isVisible={isVisible}
      onClose={onClose}
      onHidden={onHidden}
      footer={
        <View style={styles.actions}>
          <Button
            label={translate('share')}
            variant="secondary"
            onPress={() => exportTo('shareSheet')}
            style={styles.action}
          />
          <Button
            label={translate('saveToLibrary')}
            onPress={() => exportTo('library')}
            style={styles.action}
          />
        </View>
      }>
      <OptionList
        accessibilityLabel={translate('exportPreset')}
        options={presets.map((option, index) => ({
          value: option.id,
          label: formatPresetName(option),
          hint: describeEstimate(estimates[index]),
        }))}
        value={preset.id}
        onChange={setPresetId}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', gap: SPACING.s},
  action: {flexGrow: 1, flexShrink: 1},
});
