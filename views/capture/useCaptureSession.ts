import {useEffect, useEffectEvent, useState} from 'react';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import {NO_ROTATION, ORIGIN} from '../../domain/capture/viewpoint';
import {useServices} from '../../helpers/services';
import {
  openCaptureSession,
  type CaptureSession,
  type Reading,
  type SessionOptions,
} from '../../store/capture/captureSession';
import {useAppDispatch, useSetting} from '../../store/hooks';

const INITIAL_READING: Reading = {
  orientation: NO_ROTATION,
  position: ORIGIN,
  speedRatio: 0,
  lockFraction: 0,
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
  const {keepAwake} = useServices();
  const keepsAwake = useSetting('keepAwake');
  const reading = useSharedValue(INITIAL_READING);
  const [session, setSession] = useState<CaptureSession | null>(null);

  const openSession = useEffectEvent(() =>
    dispatch(
      openCaptureSession({...options, onReading: value => reading.set(value)}),
    ),
  );
  useEffect(() => {
    const openedSession = openSession();
    setSession(openedSession);
    return () => {
      openedSession.close();
    };
  }, []);

  useEffect(() => {
    if (keepsAwake) {
      const lock = keepAwake.acquireLock();
      return () => lock.remove();
    }
  }, [keepAwake, keepsAwake]);

  return {session, reading};
};
