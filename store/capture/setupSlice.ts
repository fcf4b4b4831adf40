import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {CAPTURE_MODES, type CaptureMode} from '../../domain/capture/model';
import {rigSchema, type Rig} from '../../domain/capture/rig';
import {
  coverageSchema,
  planarSetupSchema,
  type CaptureChoices,
  type PlanarSetup,
} from '../../domain/capture/setup';
import type {Coverage} from '../../domain/capture/sphericalGrid';
import type {SlicePersistence} from '../persistence';
import {selectSettings, settingsChanged} from '../settings';
import type {RootState} from '../types';

export interface CaptureSetupState {
  /** Choices that differ from Settings; they last until the next launch. */
  overrides: Partial<CaptureChoices>;
  lensId: string | null;
  coverage: Coverage;
  planar: PlanarSetup;
  /** The last valid Rig Guide form. */
  rig: Rig | null;
  /** The modes whose first-use guidance has been shown. */
  introducedModes: CaptureMode[];
}

const initialState: CaptureSetupState = {
  overrides: {},
  lensId: null,
  coverage: coverageSchema.cast({}),
  planar: planarSetupSchema.cast({}),
  rig: null,
  introducedModes: [],
};

export const captureSetupSlice = createSlice({
  name: 'captureSetup',
  initialState,
  reducers: {
    choicesChanged: (
      {overrides},
      {payload}: PayloadAction<Partial<CaptureChoices>>,
    ) => {
      Object.assign(overrides, payload);
    },
    lensChosen: (setup, {payload}: PayloadAction<string>) => {
      setup.lensId = payload;
    },
    coverageChanged: (
      {coverage},
      {payload}: PayloadAction<Partial<Coverage>>,
    ) => {
      Object.assign(coverage, payload);
    },
    planarSetupChanged: (
      {planar},
      {payload}: PayloadAction<Partial<PlanarSetup>>,
    ) => {
      Object.assign(planar, payload);
    },
    rigChanged: (setup, {payload}: PayloadAction<Rig>) => {
      setup.rig = payload;
    },
    modeIntroduced: (setup, {payload}: PayloadAction<CaptureMode>) => {
      setup.introducedModes.push(payload);
    },
  },
  extraReducers: builder =>
    // A changed default shows on the setup screen at once.
    builder.addCase(settingsChanged, (setup, {payload: changedSettings}) => {
      setup.overrides = Object.fromEntries(
        Object.entries(setup.overrides).filter(
          ([key]) => !(key in changedSettings),
        ),
      );
    }),
});

export const {
  choicesChanged,
  lensChosen,
  coverageChanged,
  planarSetupChanged,
  rigChanged,
  modeIntroduced,
} = captureSetupSlice.actions;

const STRICT = {strict: true};

export const captureSetupPersistence: SlicePersistence<CaptureSetupState> = {
  key: 'captureSetup',
  version: 1,
  restore: ({lensId, coverage, planar, rig, introducedModes}) => ({
    overrides: {},
    lensId: typeof lensId === 'string' ? lensId : null,
    coverage: coverageSchema.required().isValidSync(coverage, STRICT)
      ? coverage
      : initialState.coverage,
    planar: planarSetupSchema.required().isValidSync(planar, STRICT)
      ? planar
      : initialState.planar,
    rig: rigSchema.required().isValidSync(rig, STRICT) ? rig : null,
    introducedModes: CAPTURE_MODES.filter(
      mode => Array.isArray(introducedModes) && introducedModes.includes(mode),
    ),
  }),
};

export const selectCaptureSetup = (state: RootState): CaptureSetupState =>
  state.captureSetup;

export const selectCaptureChoices = createSelector(
  selectSettings,
  (state: RootState) => state.captureSetup.overrides,
  ({captureMode, megapixels, raw, hdr}, overrides): CaptureChoices => ({
    captureMode,
    megapixels,
    raw,
    hdr,
    ...overrides,
  }),
);
