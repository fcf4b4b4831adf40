import type {ExposureBiasRange, Lens} from '../../domain/capture/lens';

const SIZE_12_MP = {widthPx: 3024, heightPx: 4032};
const SIZE_48_MP = {widthPx: 6048, heightPx: 8064};

const CONTINUOUS_BIAS: ExposureBiasRange = {minEv: -8, maxEv: 8, stepEv: null};

/** 26 mm equivalent. */
const MAIN_LENS: Lens = {
  id: 'main',
  kind: 'wide',
  zoomFactor: 1,
  hfovDeg: 53.06,
  vfovDeg: 67.3,
  processedSizes: [SIZE_12_MP, SIZE_48_MP],
  rawSizes: [SIZE_12_MP, SIZE_48_MP],
  exposureBias: CONTINUOUS_BIAS,
};

/** The lenses of each simulated phone. */
export const DEVICE_PROFILES = {
  threeLenses: [
    {
      id: 'ultra-wide',
      kind: 'ultraWide',
      zoomFactor: 0.5,
      hfovDeg: 89.92,
      vfovDeg: 106.18,
      processedSizes: [SIZE_12_MP],
      rawSizes: [],
      exposureBias: CONTINUOUS_BIAS,
    },
    MAIN_LENS,
    {
      id: 'telephoto',
      kind: 'telephoto',
      zoomFactor: 5,
      hfovDeg: 11.4,
      vfovDeg: 15.17,
      processedSizes: [SIZE_12_MP],
      rawSizes: [SIZE_12_MP],
      exposureBias: CONTINUOUS_BIAS,
    },
  ],
  /** Like an Android phone that exposes only 12 MP and steps its bias by index. */
  oneLens: [
    {
      ...MAIN_LENS,
      processedSizes: [SIZE_12_MP],
      rawSizes: [SIZE_12_MP],
      exposureBias: {minEv: -2, maxEv: 2, stepEv: 1 / 6},
    },
  ],
} satisfies Record<string, Lens[]>;

export type DeviceProfileName = keyof typeof DEVICE_PROFILES;
