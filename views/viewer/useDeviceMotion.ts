import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {scheduleOnUI} from 'react-native-worklets';
import {useIsLandscape} from '../../components/layout/useViewport';
import type {Quaternion} from '../../domain/geometry';
import {
  getInterfaceRollDeg,
  getScreenOrientation,
} from '../../domain/viewer/screenOrientation';
import {useIsInForeground} from '../../helpers/appLifecycle';
import {useIsScreenVisible} from '../../helpers/navigation';
import {useServices} from '../../helpers/services';
import type {SphereCamera} from './useSphereCamera';

/**
 * Turns the camera with the device while `isEnabled`, and returns false once it
 * is known that there is no sensor. Otherwise the sensor runs only until then.
 */
export const useDeviceMotion = (
  camera: SphereCamera,
  isEnabled: boolean,
): boolean => {
  const {motionSource} = useServices();
  const isLandscape = useIsLandscape();
  const isVisible = useIsScreenVisible();
  const isInForeground = useIsInForeground();
  const [hasSensor, setHasSensor] = useState<boolean | null>(null);
  const interfaceRollDeg = useRef(0);

  const stopFollowing = useEffectEvent(() =>
    scheduleOnUI(camera.followDevice, null),
  );
  const handleOrientation = useEffectEvent((device: Quaternion) => {
    if (hasSensor === null) {
      setHasSensor(true);
    }
    if (isEnabled) {
      interfaceRollDeg.current = getInterfaceRollDeg(
        device,
        isLandscape,
        interfaceRollDeg.current,
      );
      scheduleOnUI(
        camera.followDevice,
        getScreenOrientation(device, interfaceRollDeg.current),
      );
    }
  });

  const isListening =
    isVisible &&
    isInForeground &&
    (hasSensor === null || (hasSensor && isEnabled));
  useEffect(() => {
    if (isListening) {
      const subscription = motionSource.subscribe({
        onSample: ({orientation}) => handleOrientation(orientation),
        onUnavailable: () => setHasSensor(false),
      });
      return () => {
        subscription.remove();
        // The next subscription may have another zero of yaw.
        stopFollowing();
      };
    }
  }, [isListening, motionSource]);

  return hasSensor !== false;
};
