import {useEffect, useEffectEvent, type FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/icons/IconButton';
import {useShowToast} from '../../components/overlays/Toast';
import {Text} from '../../components/Text';
import type {Lens} from '../../domain/capture/lens';
import {
  chooseResolution,
  getNominalMegapixels,
} from '../../domain/capture/resolution';
import {useFormatters, useTranslate} from '../../helpers/locale';
import {MIN_TOUCH_SIZE, SPACING} from '../../helpers/theme';
import {commonMessages} from '../../i18n/messages';
import type {CaptureDocument} from '../../store/capture/captureGrid';
import {selectCaptureSession} from '../../store/capture/sessionSlice';
import {useAppSelector} from '../../store/hooks';
import {messages} from './messages';
import {Pill} from './Pill';

interface FormatPillProps {
  document: CaptureDocument;
  lens: Lens;
}

/** Shows the resolution that the camera delivers, and says so once if that is less than was chosen. */
const FormatPill: FC<FormatPillProps> = ({document, lens}) => {
  const translate = useTranslate(messages);
  const showToast = useShowToast();
  const {formatMegapixels} = useFormatters();
  const {reducedMegapixels} = useAppSelector(selectCaptureSession);
  const {megapixels, raw, hdr, focalMm} = document.captureSettings;
  const requested = formatMegapixels(
    getNominalMegapixels(chooseResolution(lens, raw, megapixels).frameSize),
  );
  const delivered =
    reducedMegapixels === null ? null : formatMegapixels(reducedMegapixels);

  const reportReduction = useEffectEvent(() => {
    if (delivered) {
      showToast({
        text: translate('reducedResolution', {delivered, requested}),
        isError: true,
      });
    }
  });
  useEffect(() => reportReduction(), [reducedMegapixels]);

  const parts = [
    focalMm === null
      ? delivered ?? requested
      : translate('focalLength', {focalMm}),
    raw && translate('raw'),
    hdr && translate('hdr'),
  ];
  return (
    <Pill>
      <Text
        variant="chip"
        color={delivered ? 'unsteady' : 'onOverlay'}
        maxFontSizeMultiplier={1.2}
        isCentered
        style={styles.format}>
        {parts.filter(Boolean).join(' · ')}
      </Text>
    </Pill>
  );
};

interface CaptureHeaderProps extends FormatPillProps {
  capturedCount: number;
  isRetake: boolean;
  onClose: () => void;
}

export const CaptureHeader: FC<CaptureHeaderProps> = ({
  document,
  lens,
  capturedCount,
  isRetake,
  onClose,
}) => {
  const translate = useTranslate(messages);
  const translateCommon = useTranslate(commonMessages);
  return (
    <View style={styles.header}>
      <View style={styles.start}>
        <IconButton
          icon="close"
          accessibilityLabel={translateCommon('close')}
          onPress={onClose}
        />
      </View>
      <View style={styles.center}>
        <Pill>
          <Text
            variant="control"
            color="onOverlay"
            isTabular
            maxFontSizeMultiplier={1.2}
            aria-live="polite">
            {isRetake
              ? translate('retake')
              : translate('progress', {
                  count: capturedCount,
                  total: document.targets.length,
                })}
          </Text>
        </Pill>
      </View>
      <View style={styles.end}>
        <FormatPill document={document} lens={lens} />
      </View>
    </View>
  );
};

/** Three equal columns, unless a long format takes room from the first. */
const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center'},
  start: {flex: 1, minWidth: MIN_TOUCH_SIZE},
  center: {
    minWidth: '33.3%',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  end: {minWidth: '33.3%', flexShrink: 1, alignItems: 'flex-end'},
  format: {flexShrink: 1},
});
