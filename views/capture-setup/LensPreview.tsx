import {useMemo, useState, type FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {useIsShortWindow} from '../../components/layout/useViewport';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {Lens} from '../../domain/capture/lens';
import {chooseResolution} from '../../domain/capture/resolution';
import {useFormatters, useTranslate} from '../../helpers/locale';
import {useServices} from '../../helpers/services';
import {MIN_TOUCH_SIZE, RADII, SPACING, THEMES} from '../../helpers/theme';
import {errorMessages} from '../../i18n/messages';
import type {CameraStatus} from '../../services/cameraEngine';
import {useIsScreenActive} from '../capture/useIsScreenActive';
import {messages} from './messages';

interface LensPreviewProps {
  lenses: Lens[];
  lens: Lens;
  onChange: (lensId: string) => void;
}

/** The live view through the chosen lens, with a button for each lens. */
export const LensPreview: FC<LensPreviewProps> = ({lenses, lens, onChange}) => {
  const {Preview} = useServices().cameraEngine;
  const intl = useIntl();
  const translate = useTranslate(messages);
  const translateError = useTranslate(errorMessages);
  const {formatFieldOfView} = useFormatters();
  const isActive = useIsScreenActive();
  const isShortWindow = useIsShortWindow();
  const [status, setStatus] = useState<CameraStatus>('starting');
  const configuration = useMemo(
    () => ({
      lensId: lens.id,
      photoSize: chooseResolution(lens, false, 12).photoSize,
      raw: false,
      saveLocation: false,
      tracksTranslation: false,
    }),
    [lens],
  );

  return (
    <View style={[styles.card, isShortWindow && styles.shortCard]}>
      <Preview
        configuration={configuration}
        isActive={isActive}
        onStatusChange={setStatus}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.caption}>
        {status === 'failed' ? (
          <Chip tone="error" label={translateError('cameraFailed')} />
        ) : (
          <Chip tone="overlay" label={formatFieldOfView(lens)} />
        )}
      </View>
      <View
        role="radiogroup"
        accessibilityLabel={translate('lens')}
        style={styles.lenses}>
        {lenses.map(({id, zoomFactor}) => {
          const factor = intl.formatNumber(zoomFactor, {
            maximumFractionDigits: 1,
          });
          const isSelected = id === lens.id;
          return (
            <Touchable
              key={id}
              role="radio"
              accessibilityLabel={translate('lensLabel', {factor})}
              aria-checked={isSelected}
              onPress={() => onChange(id)}
              style={[styles.lens, isSelected && styles.selectedLens]}>
              <Text
                variant="chip"
                color="onOverlay"
                maxFontSizeMultiplier={1.2}
                style={isSelected && styles.selectedLabel}>
                {translate('zoomFactor', {factor})}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

// The controls lie on the camera image, which is dark in either appearance.
const {colors} = THEMES.dark;

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: 132,
    maxHeight: 220,
    justifyContent: 'space-between',
    padding: SPACING.s,
    borderRadius: RADII.l,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  shortCard: {minHeight: 88},
  caption: {alignSelf: 'flex-start'},
  lenses: {flexDirection: 'row', justifyContent: 'center', gap: SPACING.s},
  lens: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.overlay,
  },
  selectedLens: {borderWidth: 1.5, borderColor: colors.accent},
  selectedLabel: {color: colors.accent},
});
