import {useEffect, useEffectEvent, useMemo, useState, type FC} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Lens} from '../../domain/capture/lens';
import {isCaptured} from '../../domain/capture/targets';
import type {Viewport} from '../../domain/rect';
import {SPACING, THEMES} from '../../helpers/theme';
import type {CameraStatus} from '../../services/cameraEngine';
import type {CaptureDocument} from '../../store/capture/captureGrid';
import {selectCaptureSession} from '../../store/capture/sessionSlice';
import {
  modeIntroduced,
  selectCaptureSetup,
} from '../../store/capture/setupSlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {CaptureFooter} from './CaptureFooter';
import {CaptureHeader} from './CaptureHeader';
import {ExitSheets} from './ExitSheets';
import {IntroSheet} from './IntroSheet';
import {LiveWindow} from './LiveWindow';
import {CaptureOverlay} from './overlay/CaptureOverlay';
import {computeLayout} from './overlay/layout';
import {useCaptureExit} from './useCaptureExit';
import {useCaptureSession} from './useCaptureSession';
import {useIsScreenActive} from './useIsScreenActive';

interface CaptureViewProps {
  document: CaptureDocument;
  lens: Lens;
  retakeTargetId: string | null;
  onMotionUnavailable: () => void;
  onDiscard: () => void;
}

export const CaptureView: FC<CaptureViewProps> = ({
  document,
  lens,
  retakeTargetId,
  onMotionUnavailable,
  onDiscard,
}) => {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const [viewport, setViewport] = useState<Viewport>(useWindowDimensions());
  const [cameraStatus, setCameraStatus] = useState<CameraStatus>('starting');
  const [cameraStartCount, setCameraStartCount] = useState(0);
  const isActive = useIsScreenActive();
  const {mode} = document.project;
  const isIntroduced =
    useAppSelector(selectCaptureSetup).introducedModes.includes(mode);
  const {phase, problem} = useAppSelector(selectCaptureSession);
  const {session, reading} = useCaptureSession({
    document,
    lens,
    retakeTargetId,
  });
  const capturedCount = document.targets.filter(isCaptured).length;
  const isRetake = retakeTargetId !== null;
  const exit = useCaptureExit({
    session,
    project: document.project,
    capturedCount,
    isRetakeComplete: isRetake && phase === 'complete',
    onDiscard,
  });
  const layout = useMemo(
    () => computeLayout(viewport, insets, lens),
    [viewport, insets, lens],
  );

  // The grid is fixed once the guidance has been read, since reading moves the phone.
  const isCameraRunning = isActive && cameraStatus === 'ready' && isIntroduced;
  useEffect(
    () => session?.setCameraRunning(isCameraRunning),
    [session, isCameraRunning],
  );
  useEffect(
    () => session?.setPaused(exit.isExiting),
    [session, exit.isExiting],
  );

  const reportMotionUnavailable = useEffectEvent(onMotionUnavailable);
  useEffect(() => {
    if (problem === 'motionUnavailable') {
      reportMotionUnavailable();
    }
  }, [problem]);

  const restartCamera = (): void => {
    setCameraStatus('starting');
    setCameraStartCount(count => count + 1);
    session?.setCameraRunning(false);
    session?.setProblem(null);
  };

  return (
    <View
      style={styles.screen}
      onLayout={({nativeEvent}) => setViewport(nativeEvent.layout)}>
      <LiveWindow
        key={cameraStartCount}
        document={document}
        lens={lens}
        rect={layout.window}
        isActive={isActive}
        onStatusChange={setCameraStatus}
      />
      <CaptureOverlay
        document={document}
        layout={layout}
        reading={reading}
        onMarkTarget={targetId => session?.markTarget(targetId)}
      />
      <View
        style={[
          styles.controls,
          {
            paddingTop: insets.top + SPACING.s,
            paddingBottom: Math.max(insets.bottom, SPACING.m),
          },
        ]}>
        <CaptureHeader
          document={document}
          lens={lens}
          capturedCount={capturedCount}
          isRetake={isRetake}
          onClose={exit.requestClose}
        />
        {session && (
          <CaptureFooter
            document={document}
            session={session}
            reading={reading}
            layout={layout}
            cameraStatus={isActive ? cameraStatus : 'interrupted'}
            isRetake={isRetake}
            onFinish={exit.requestFinish}
            onRestartCamera={restartCamera}
          />
        )}
      </View>
      <IntroSheet
        mode={mode}
        isVisible={!isIntroduced}
        onClose={() => dispatch(modeIntroduced(mode))}
      />
      <ExitSheets exit={exit} capturedCount={capturedCount} />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    backgroundColor: THEMES.dark.colors.background,
    overflow: 'hidden',
  },
  controls: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.l,
    pointerEvents: 'box-none',
  },
});
