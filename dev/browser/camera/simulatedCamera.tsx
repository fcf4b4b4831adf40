import {useEffect, type FC} from 'react';
import {View} from 'react-native';
import type {Lens} from '../../../domain/capture/lens';
import {AppError} from '../../../domain/errors';
import type {
  CameraConfiguration,
  CameraEngine,
  CameraPreviewProps,
} from '../../../services/cameraEngine';
import {DEVICE_PROFILES} from '../../fakes/deviceProfiles';
import {buildSimulatedPhoto} from '../../simulation/photos';
import {getScenePath} from '../../simulation/scenes';
import type {SimulatedView} from '../../simulation/simulationRequests';
import {useObservable} from '../observable';
import type {Simulation} from '../simulation';
import {LiveView} from './LiveView';
import {getSurface, movePhone} from './placement';

const LATENCIES_MS = {
  metering: 250,
  exposureBias: 120,
  shutter: 200,
  previewFrame: 33,
};
const DRIFT_DEG = 3;
const BLUR_FRACTION = 0.004;

const waitForTimeout = (durationMs: number): Promise<void> =>
  new Promise(resolve => setTimeout(resolve, durationMs));

/** A camera whose photos the development host renders from a scene. */
export const createSimulatedCamera = (simulation: Simulation): CameraEngine => {
  const {controls, placement, simulator} = simulation;
  let activeConfiguration: CameraConfiguration | null = null;
  let evBias = 0;
  let photoCount = 0;

  const listLenses = (): Lens[] =>
    DEVICE_PROFILES[controls.get().deviceProfile];
  const findLens = (lensId: string): Lens =>
    listLenses().find(({id}) => id === lensId) ?? listLenses()[0];

  const getConfiguration = (): CameraConfiguration => {
    if (!activeConfiguration || controls.get().cameraStatus !== 'ready') {
      throw new AppError(
        'cameraFailed',
        'no camera preview is active and ready',
      );
    }
    return activeConfiguration;
  };

  const getView = ({lensId}: CameraConfiguration): SimulatedView => ({
    ...placement.get(),
    scenePath: getScenePath(controls.get().scene),
    hfovDeg: findLens(lensId).hfovDeg,
  });

  const Preview: FC<CameraPreviewProps> = ({
    configuration,
    isActive,
    onStatusChange,
    style,
  }) => {
    const {cameraStatus} = useObservable(controls);
    useEffect(() => {
      if (isActive) {
        activeConfiguration = configuration;
        return () => {
          activeConfiguration =
            activeConfiguration === configuration ? null : activeConfiguration;
        };
      }
    }, [configuration, isActive]);
    useEffect(() => {
      if (isActive) {
        onStatusChange(cameraStatus);
      }
    }, [cameraStatus, isActive, onStatusChange]);

    return (
      <View style={style}>
        {isActive && cameraStatus === 'ready' && (
          <LiveView
            simulation={simulation}
            lens={findLens(configuration.lensId)}
            showsSurface={configuration.tracksTranslation}
          />
        )}
      </View>
    );
  };

  return {
    Preview,
    listLenses: async () => listLenses(),
    lockMetering: () => waitForTimeout(LATENCIES_MS.metering),
    unlockMetering: async () => {},
    setExposureBias: async requestedBias => {
      await waitForTimeout(LATENCIES_MS.exposureBias);
      evBias = requestedBias;
    },
    capturePhoto: async pathStem => {
      while (controls.get().heldEvBias === evBias) {
        await waitForTimeout(LATENCIES_MS.previewFrame);
      }
      const configuration = getConfiguration();
      const {driftsInNextPhoto, blursNextPhoto, deliveredScale} =
        controls.get();
      const {raw, photoSize, saveLocation} = configuration;
      const scaleSide = (sidePx: number): number =>
        2 * Math.round((sidePx * deliveredScale) / 2);
      const timestampMs = performance.now();
      const photo = buildSimulatedPhoto({
        ...getView(configuration),
        outputPath: `${pathStem}.${raw ? 'dng' : 'jpg'}`,
        size: {
          widthPx: scaleSide(photoSize.widthPx),
          heightPx: scaleSide(photoSize.heightPx),
        },
        format: raw ? 'dng' : 'jpeg',
        evBias,
        blurFraction: blursNextPhoto ? BLUR_FRACTION : 0,
        hasLocation: saveLocation,
        captureTimeS: Math.round(timestampMs / 1000),
        noiseSeed: photoCount++,
      });
      controls.update({driftsInNextPhoto: false, blursNextPhoto: false});
      if (driftsInNextPhoto) {
        const {pose} = placement.get();
        placement.update({pose: {...pose, rollDeg: pose.rollDeg + DRIFT_DEG}});
        movePhone(placement, DRIFT_DEG, 0);
        setTimeout(
          () =>
            placement.update({
              pose: {...placement.get().pose, rollDeg: pose.rollDeg},
            }),
          LATENCIES_MS.shutter,
        );
      }
      await Promise.all([
        simulator.runRequest('renderPhotos', {photos: [photo]}),
        waitForTimeout(LATENCIES_MS.shutter),
      ]);
      return {path: photo.outputPath, timestampMs};
    },
    subscribeToTranslation: listener => {
      let isSubscribed = true;
      const trackFrames = async (): Promise<void> => {
        for (let restart = true; isSubscribed; restart = false) {
          const timestampMs = performance.now();
          const {isLensCovered} = controls.get();
          const [sample] = await Promise.all([
            simulator.runRequest('trackPreviewFrame', {
              ...getView(configuration),
              restart,
              isLensCovered,
            }),
            waitForTimeout(LATENCIES_MS.previewFrame),
          ]);
          if (isSubscribed) {
            listener({...sample, timestampMs});
          }
        }
      };
      const configuration = getConfiguration();
      placement.update({surface: getSurface(placement.get())});
      trackFrames();
      return {
        remove: () => {
          isSubscribed = false;
          placement.update({surface: null});
        },
      };
    },
  };
};
