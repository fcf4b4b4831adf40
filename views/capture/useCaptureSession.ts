import {useEffect, useEffectEvent, useState} from 'react';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import {measureMotionDeg, ORIGIN} from '../../domain/capture/viewpoint';
import {NO_ROTATION} from '../../domain/rotation';
import {useKeepAwake} from '../../helpers/useKeepAwake';
import {
  openCaptureSession,
  type CaptureSession,
  type Reading,
  type SessionOptions,
} from '../../store/capture/captureSession';
import {useAppDispatch} from '../../store/hooks';

const INITIAL_READING: Reading = {
  orientation: NO_ROTATION,
  position: ORIGIN,
  speedRatio: 0,
  lockFraction: 0,
};

/** About a tenth of a point behind a telephoto lens. */
const MIN_VISIBLE_MOTION_DEG = 0.005;
const MIN_VISIBLE_SPEED_CHANGE = 0.05;

const isVisiblyDifferent = (shown: Reading, next: Reading): boolean =>
  next.lockFraction !== shown.lockFraction ||
  Math.abs(next.speedRatio - shown.speedRatio) > MIN_VISIBLE_SPEED_CHANGE ||
  measureMotionDeg(shown, next) > MIN_VISIBLE_MOTION_DEG;

/** A phone at rest, as on a tripod, then redraws nothing. */
const createReadingWriter = (
  reading: SharedValue<Reading>,
): ((next: Reading) => void) => {
  let shown = INITIAL_READING;
  return next => {
    if (isVisiblyDifferent(shown, next)) {
      shown = next;
      reading.set(next);
    }
  };
};

interface OpenSession {
  /** Null during the first render. */
  session: CaptureSession | null;
  reading: SharedValue<Reading>;
}

/** Keeps one session open, and the screen awake, while the component is mounted. */
export const useCaptureSession = (
  options: Omit<SessionOptions, 'onReading'>,
): OpenSession => {
  const dispatch = useAppDispatch();
  useKeepAwake(true);
  const reading = useSharedValue(INITIAL_READING);
  const [session, setSession] = useState<CaptureSession | null>(null);

  const openSession = useEffectEvent(() =>
    dispatch(
      openCaptureSession({...options, onReading: createReadingWriter(reading)}),
    ),
  );
  useEffect(() => {
    const openedSession = openSession();
    setSession(openedSession);
    return () => {
      openedSession.close();
    };
  }, []);

  return {session, reading};
};
