import type {PlanarDirection} from '../../domain/capture/model';
import type {ResolutionLimit} from '../../domain/capture/resolution';
import type {RigError, SensorPresetName} from '../../domain/capture/rig';
import type {CoverageKind} from '../../domain/capture/sphericalGrid';
import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages('captureSetup', {
  mode: 'Capture mode',
  lens: 'Lens',
  zoomFactor: '{factor}×',
  lensLabel: '{factor}× lens',
  resolution: 'Resolution',
  resultSize: '{size} result',
  unavailable: 'Not available',
  hdr: 'HDR',
  hdrHint: '3 exposures, fused to 16-bit',
  hdrUnavailable: "This lens can't vary its exposure",
  format: 'Format',
  processed: 'Processed',
  raw: 'Raw DNG',
  rawUnavailable: 'No raw with this lens',
  coverage: 'Coverage',
  arcSpan: 'Width',
  arcSpanHint: 'Start at the left end',
  rowCount: 'Rows',
  rowCountHint: '{height}° from top to bottom',
  degrees: '{angle}°',
  direction: 'Direction',
  surface: 'Surface',
  floor: 'Floor',
  ceiling: 'Ceiling',
  distance: 'Distance',
  distanceHint: 'From the phone to the surface',
  length: 'Length',
  lengthHint: 'You can add more rows as you go',
  metres: '{length}\u00a0m',
  targets: 'targets',
  toShoot: 'to shoot',
  minutes: '{count}\u00a0min',
  seconds: '{count}\u00a0s',
  ofFree: 'of {size} free',
  storageBody:
    '{count, plural, =0 {There is no room for a frame.} one {There is room for # target.} other {There is room for about # targets.}} Free up space, or choose a lower resolution or less coverage.',
  tooManyTitle: 'Too many targets',
  tooManyBody:
    'A capture holds up to {count, number} targets. Cover less, or use a wider lens.',
  start: 'Start',
});

export const resolutionLimitMessages = defineMessages<ResolutionLimit>(
  'captureSetup.resolutionLimit',
  {
    format:
      '{sizes}: only as a processed photo. Raw keeps the size of the sensor.',
    lens: '{sizes}: switch to the {factor, number, ::.#}× lens.',
    device: "{sizes}: this phone's camera doesn't offer that to apps.",
  },
);

export const coverageMessages = defineMessages<CoverageKind>(
  'captureSetup.coverage',
  {sphere: 'Sphere', band: '360° band', arc: 'Arc'},
);

export const directionMessages = defineMessages<PlanarDirection>(
  'captureSetup.direction',
  {
    left: 'Left',
    right: 'Right',
    up: 'Up',
    down: 'Down',
    forward: 'Forward',
    back: 'Back',
  },
);

export const rigMessages = defineMessages('captureSetup.rig', {
  camera: 'Your camera',
  focalMm: 'Focal length',
  sensor: 'Sensor',
  customSensor: 'Custom',
  sensorSize: '{width} × {height}\u00a0mm',
  sensorWmm: 'Sensor width',
  sensorHmm: 'Sensor height',
  overlapPct: 'Overlap',
  millimetres: 'mm',
  orientation: 'Orientation',
  landscape: 'Landscape',
  portrait: 'Portrait',
  fieldOfView: 'field of view',
  step: 'horizontal step',
  shots: 'shots',
  footnote:
    'Mount the phone on your camera, facing the same way. It shows where to aim and takes no photos.',
});

export const sensorMessages = defineMessages<SensorPresetName>(
  'captureSetup.sensor',
  {
    mediumFormat: 'Medium format',
    fullFrame: 'Full frame',
    apsC: 'APS-C',
    apsCCanon: 'APS-C (Canon)',
    fourThirds: 'Micro Four Thirds',
    oneInch: '1-inch',
  },
);

export const rigErrorMessages = defineMessages<RigError>(
  'captureSetup.rigError',
  {
    notANumber: 'Enter a number',
    outOfRange: 'Use {min, number} to {max, number}',
    tooWide: 'Too short for this sensor',
  },
);
