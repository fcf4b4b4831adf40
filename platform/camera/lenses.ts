import {Platform} from 'react-native';
import {
  VisionCamera,
  type CameraDevice,
  type DeviceType,
} from 'react-native-vision-camera';
import type {
  ExposureBiasRange,
  Lens,
  LensKind,
} from '../../domain/capture/lens';
import {
  convertToDegrees,
  convertToRadians,
  countMegapixels,
  type PixelSize,
} from '../../domain/geometry';
import {
  cameraHardware,
  type CameraOptics,
  type SensorSize,
} from '../../modules/cyclora-native/src';

/** The long side of a 26 mm equivalent lens; the camera nearest to it is the main one. */
const TYPICAL_MAIN_FOV_DEG = 67;
/** Lenses whose magnifications differ by less than this ratio are one lens, listed twice. */
const SAME_LENS_RATIO = 1.15;
const ASPECT_RATIO_TOLERANCE = 0.01;
/** iOS lists this 24 MP size, but delivers it only as a deferred photo, which the library lacks. */
const IOS_DEFERRED_PHOTO_WIDTH_PX = 5712;
const DEPTH_TYPES: DeviceType[] = [
  'lidar-depth',
  'true-depth',
  'time-of-flight-depth',
];

/** A lens, and how the camera library reaches it. */
export interface CameraLens {
  lens: Lens;
  device: CameraDevice;
  /** Other than 1 for a lens that Android exposes only through a logical camera. */
  deviceZoom: number;
}

interface LensCandidate {
  device: CameraDevice;
  optics: CameraOptics;
  deviceZoom: number;
}

/** Half of the long side, in focal lengths. */
const getHalfExtent = ({optics, deviceZoom}: LensCandidate): number =>
  Math.tan(convertToRadians(optics.longSideFovDeg) / 2) / deviceZoom;

const convertHalfExtentToFovDeg = (halfExtent: number): number =>
  convertToDegrees(2 * Math.atan(halfExtent));

const getAspectRatio = ({widthPx, heightPx}: PixelSize): number =>
  widthPx / heightPx;

/** Returns portrait sizes, largest first, without those that crop the sensor. */
const listFullSensorSizes = (sizes: SensorSize[]): PixelSize[] => {
  const portraitSizes = sizes
    .map(({width, height}) => ({
      widthPx: Math.min(width, height),
      heightPx: Math.max(width, height),
    }))
    .sort((first, second) => countMegapixels(second) - countMegapixels(first));
  return portraitSizes.filter(
    size =>
      Math.abs(getAspectRatio(size) - getAspectRatio(portraitSizes[0])) <
      ASPECT_RATIO_TOLERANCE,
  );
};

const listDeliveredSizes = (device: CameraDevice): SensorSize[] =>
  device
    .getSupportedResolutions('photo')
    .filter(
      ({width}) =>
        !(Platform.OS === 'ios' && width === IOS_DEFERRED_PHOTO_WIDTH_PX),
    );

/** iOS lists each lens of a virtual device by itself too; on Android the main camera is often virtual. */
const isPhotoCamera = (device: CameraDevice): boolean =>
  device.position === 'back' &&
  !DEPTH_TYPES.includes(device.type) &&
  !(Platform.OS === 'ios' && device.isVirtualDevice) &&
  device.getSupportedResolutions('photo').length > 0;

const isSameLens = (first: LensCandidate, second: LensCandidate): boolean =>
  Math.abs(Math.log(getHalfExtent(first) / getHalfExtent(second))) <
  Math.log(SAME_LENS_RATIO);

/** Of two ways to one lens, keeps the device of its own, and else the earlier device. */
const listCandidates = async (): Promise<LensCandidate[]> => {
  const {cameraDevices} = await VisionCamera.createDeviceFactory();
  const direct = await Promise.all(
    cameraDevices.filter(isPhotoCamera).map(async device => ({
      device,
      optics: await cameraHardware.readOptics(device.id),
      deviceZoom: 1,
    })),
  );
  const embedded = direct.flatMap(candidate =>
    candidate.optics.embeddedLensZoomFactors.map(deviceZoom => ({
      ...candidate,
      deviceZoom,
    })),
  );
  const candidates = [...direct, ...embedded];
  return candidates.filter(
    (candidate, index) =>
      !candidates.slice(0, index).some(other => isSameLens(candidate, other)),
  );
};

const getLensKind = (zoomFactor: number): LensKind => {
  if (zoomFactor === 1) {
    return 'wide';
  }
  return zoomFactor < 1 ? 'ultraWide' : 'telephoto';
};

const getExposureBiasRange = ({
  device,
  optics,
}: LensCandidate): ExposureBiasRange => {
  const stepEv = optics.exposureStepEv ?? null;
  return {
    minEv: device.minExposureBias * (stepEv ?? 1),
    maxEv: device.maxExposureBias * (stepEv ?? 1),
    stepEv,
  };
};

const describeLens = (candidate: LensCandidate, main: LensCandidate): Lens => {
  const {device, optics, deviceZoom} = candidate;
  const isEmbedded = deviceZoom !== 1;
  const halfExtent = getHalfExtent(candidate);
  const zoomFactor = Math.round((10 * getHalfExtent(main)) / halfExtent) / 10;
  const processedSizes = listFullSensorSizes(listDeliveredSizes(device));
  return {
    id: isEmbedded ? `${device.id}@${zoomFactor}` : device.id,
    kind: getLensKind(zoomFactor),
    zoomFactor,
    hfovDeg: convertHalfExtentToFovDeg(
      halfExtent * getAspectRatio(processedSizes[0]),
    ),
    vfovDeg: convertHalfExtentToFovDeg(halfExtent),
    processedSizes,
    // Zoom does not apply to a raw frame.
    rawSizes: isEmbedded ? [] : listFullSensorSizes(optics.rawSizes),
    exposureBias: getExposureBiasRange(candidate),
  };
};

const measureDistanceFromMainDeg = (candidate: LensCandidate): number =>
  Math.abs(
    convertHalfExtentToFovDeg(getHalfExtent(candidate)) - TYPICAL_MAIN_FOV_DEG,
  );

/** Returns the back lenses, widest first. */
export const listCameraLenses = async (): Promise<CameraLens[]> => {
  const candidates = await listCandidates();
  const [main] = [...candidates].sort(
    (first, second) =>
      measureDistanceFromMainDeg(first) - measureDistanceFromMainDeg(second),
  );
  return candidates
    .map(candidate => ({
      lens: describeLens(candidate, main),
      device: candidate.device,
      deviceZoom: candidate.deviceZoom,
    }))
    .sort((first, second) => first.lens.zoomFactor - second.lens.zoomFactor);
};
