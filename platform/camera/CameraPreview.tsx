import {useEffect, useEffectEvent, useState, type FC} from 'react';
import {useLocation} from 'react-native-vision-camera-location';
import type {CameraPreviewProps} from '../../services/cameraEngine';
import {CameraSession, type CameraSessionProps} from './CameraSession';
import type {CameraState} from './cameraState';
import {listCameraLenses, type CameraLens} from './lenses';
import {useTrackingOutput} from './useTrackingOutput';

/** The system tracks the location only while this is mounted. */
const LocationRecorder: FC<{state: CameraState}> = ({state}) => {
  const {currentLocation} = useLocation();
  useEffect(() => {
    state.location = currentLocation;
    return () => {
      state.location = undefined;
    };
  }, [state, currentLocation]);
  return null;
};

/** Separate, since a frame output starts a thread and on iOS can rule out raw capture. */
const TrackingCameraSession: FC<CameraSessionProps> = props => (
  <CameraSession
    {...props}
    trackingOutput={useTrackingOutput(
      props.state.translationFeed,
      props.cameraLens.device.id,
    )}
  />
);

const useCameraLens = (
  lensId: string,
  onFailure: () => void,
): CameraLens | undefined => {
  const [cameraLenses, setCameraLenses] = useState<CameraLens[]>();
  useEffect(() => {
    listCameraLenses().then(setCameraLenses, () => setCameraLenses([]));
  }, []);
  const cameraLens = cameraLenses?.find(({lens}) => lens.id === lensId);
  const isMissing = cameraLenses !== undefined && !cameraLens;
  const reportFailure = useEffectEvent(onFailure);
  useEffect(() => {
    if (isMissing) {
      reportFailure();
    }
  }, [isMissing]);
  return cameraLens;
};

const useOwnsCamera = (
  {ownership}: CameraState,
  isActive: boolean,
): boolean => {
  const [ownsCamera, setOwnsCamera] = useState(false);
  useEffect(() => {
    if (isActive) {
      return ownership.claim(setOwnsCamera).remove;
    }
  }, [isActive, ownership]);
  return ownsCamera;
};

export const CameraPreview: FC<
  CameraPreviewProps & {state: CameraState}
> = props => {
  const {configuration, isActive, onStatusChange, state} = props;
  const cameraLens = useCameraLens(configuration.lensId, () =>
    onStatusChange('failed'),
  );
  const ownsCamera = useOwnsCamera(state, isActive);
  const Session = configuration.tracksTranslation
    ? TrackingCameraSession
    : CameraSession;
  // A running session would count as ready before the library has applied new outputs.
  const {lensId, photoSize, raw} = configuration;
  const sessionKey = JSON.stringify([lensId, photoSize, raw]);
  return (
    <>
      {cameraLens && ownsCamera && (
        <Session key={sessionKey} {...props} cameraLens={cameraLens} />
      )}
      {configuration.saveLocation && isActive && (
        <LocationRecorder state={state} />
      )}
    </>
  );
};
