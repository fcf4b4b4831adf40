import {useEffect, type FC} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';
import {Icon} from '../../components/icons/Icon';
import {Text} from '../../components/Text';
import type {Hint} from '../../domain/capture/guidance';
import type {CaptureMode} from '../../domain/capture/model';
import {useTranslate} from '../../helpers/locale';
import {SPACING, type ColorName} from '../../helpers/theme';
import type {Reading} from '../../store/capture/captureSession';
import {selectCaptureSession} from '../../store/capture/sessionSlice';
import {useAppSelector} from '../../store/hooks';
import {hintMessages, messages, rejectionMessages} from './messages';
import {Pill} from './Pill';
import {SteadinessMeter} from './SteadinessMeter';

const WARNING_HINTS: Hint[] = [
  'rolled',
  'tilted',
  'tooNear',
  'tooFar',
  'trackingLost',
];

/** Where a mode words a hint differently. */
const MODE_HINTS: Record<
  CaptureMode,
  Partial<Record<Hint, keyof typeof messages>>
> = {
  spherical: {},
  planar: {aim: 'planarAim'},
  rig: {aim: 'rigAim', hold: 'rigHold'},
};

const useHintText = (mode: CaptureMode): {text: string; color: ColorName} => {
  const translate = useTranslate(messages);
  const translateHint = useTranslate(hintMessages);
  const translateRejection = useTranslate(rejectionMessages);
  const {phase, hint, rejection} = useAppSelector(selectCaptureSession);
  if (rejection) {
    return {text: translateRejection(rejection), color: 'error'};
  }
  if (phase === 'exposing' || phase === 'saving' || phase === 'complete') {
    return {text: translate(phase), color: 'onOverlay'};
  }
  if (phase === 'waiting') {
    return {text: translate('starting'), color: 'onOverlay'};
  }
  const modeHint = MODE_HINTS[mode][hint];
  return {
    text: modeHint ? translate(modeHint) : translateHint(hint),
    color: WARNING_HINTS.includes(hint) ? 'unsteady' : 'onOverlay',
  };
};

interface HintLineProps {
  mode: CaptureMode;
  reading: SharedValue<Reading>;
}

export const HintLine: FC<HintLineProps> = ({mode, reading}) => {
  const {phase} = useAppSelector(selectCaptureSession);
  const {text, color} = useHintText(mode);
  const isAlert = color !== 'onOverlay';
  useEffect(() => {
    if (isAlert) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [isAlert, text]);

  return (
    <Pill style={styles.line}>
      {phase === 'complete' ? (
        <Icon name="check-circle" color="steady" size={18} />
      ) : (
        <SteadinessMeter reading={reading} />
      )}
      <Text variant="control" color={color} style={styles.text}>
        {text}
      </Text>
    </Pill>
  );
};

const styles = StyleSheet.create({
  line: {
    minHeight: 40,
    paddingHorizontal: SPACING.l,
    paddingVertical: SPACING.xs,
    pointerEvents: 'none',
  },
  text: {flexShrink: 1},
});
