import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/icons/IconButton';
import {isCaptured} from '../../domain/capture/targets';
import {useTranslate} from '../../helpers/locale';
import {SPACING} from '../../helpers/theme';
import type {CameraStatus} from '../../services/cameraEngine';
import type {CaptureDocument} from '../../store/capture/captureGrid';
import type {CaptureSession, Reading} from '../../store/capture/captureSession';
import {selectCaptureSession} from '../../store/capture/sessionSlice';
import {useAppSelector} from '../../store/hooks';
import {BracketTicks} from './BracketTicks';
import {CoverageMap} from './CoverageMap';
import {HintLine} from './HintLine';
import {messages} from './messages';
import type {OverlayLayout} from './overlay/layout';
import {PromptCard} from './PromptCard';
import {usePrompt} from './usePrompt';

const BUTTON_SIZE = 56;
/** From the bottom edge of the live window to the top of the bracket ticks inside it. */
const TICKS_INSET = 40;

interface CaptureFooterProps {
  document: CaptureDocument;
  session: CaptureSession;
  reading: SharedValue<Reading>;
  layout: OverlayLayout;
  cameraStatus: CameraStatus;
  isRetake: boolean;
  onFinish: () => void;
  onRestartCamera: () => void;
}

/** The hint and the controls, or the question that the capture waits on. */
export const CaptureFooter: FC<CaptureFooterProps> = props => {
  const {document, session, reading, layout, isRetake, onFinish} = props;
  const {mode} = document.project;
  const translate = useTranslate(messages);
  const {phase, hint, nextTargetId} = useAppSelector(selectCaptureSession);
  const prompt = usePrompt({...props, mode});
  const windowBottom = layout.window.top + layout.window.height;

  if (prompt) {
    return <PromptCard {...prompt} />;
  }
  return (
    <>
      {document.captureSettings.hdr && (
        <View style={[styles.floating, {top: windowBottom - TICKS_INSET}]}>
          <BracketTicks />
        </View>
      )}
      <View style={[styles.floating, {top: windowBottom + SPACING.l}]}>
        <HintLine mode={mode} reading={reading} />
      </View>
      <View style={[styles.floating, {top: layout.window.top + SPACING.m}]}>
        {mode === 'planar' && phase === 'complete' && !isRetake && (
          <Button
            variant="secondary"
            icon="plus"
            label={translate('addRow')}
            onPress={() => session.addPlanarRow()}
          />
        )}
        {phase === 'aiming' && hint === 'trackingLost' && (
          <Button
            variant="secondary"
            icon="aim"
            label={translate('lineUpAgain')}
            onPress={() => session.restartLineUp()}
          />
        )}
      </View>
      <View style={[styles.controls, isRetake && styles.mapOnly]}>
        {!isRetake && (
          <IconButton
            icon="rollback"
            size={BUTTON_SIZE}
            accessibilityLabel={translate('undo')}
            isDisabled={!document.targets.some(isCaptured)}
            onPress={() => session.undoLastTarget()}
          />
        )}
        <CoverageMap targets={document.targets} nextTargetId={nextTargetId} />
        {!isRetake && (
          <IconButton
            icon="check"
            variant="accent"
            size={BUTTON_SIZE}
            accessibilityLabel={translate('finish')}
            onPress={onFinish}
          />
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    left: SPACING.l,
    right: SPACING.l,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.s,
    pointerEvents: 'box-none',
  },
  mapOnly: {justifyContent: 'center'},
});
