import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ErrorCode} from '../../domain/errors';
import type {EngineProgress} from '../../services/engine/protocol';
import {projectRemoved} from '../projects/slices';
import type {RootState} from '../types';

/** `fraction` covers the alignment and all jobs of one project. */
export interface StitchProgress extends EngineProgress {
  /** Null until enough is done to estimate it. */
  remainingMs: number | null;
  /** A small picture of the panorama that is being rendered. */
  previewPath: string | null;
  /** The share of that panorama which is rendered. */
  renderedFraction: number;
}

/** By project id; none of it is stored. */
interface StitchingState {
  progress: Record<string, StitchProgress | undefined>;
  alignmentErrors: Record<string, ErrorCode | undefined>;
}

const initialState: StitchingState = {progress: {}, alignmentErrors: {}};

const INITIAL_PROGRESS: StitchProgress = {
  stage: 'reading',
  fraction: 0,
  remainingMs: null,
  previewPath: null,
  renderedFraction: 0,
};

export const stitchingSlice = createSlice({
  name: 'stitching',
  initialState,
  reducers: {
    progressChanged: (
      {progress, alignmentErrors},
      {
        payload: {projectId, ...changes},
      }: PayloadAction<{projectId: string} & Partial<StitchProgress>>,
    ) => {
      progress[projectId] = {
        ...INITIAL_PROGRESS,
        ...progress[projectId],
        ...changes,
      };
      delete alignmentErrors[projectId];
    },
    progressEnded: (
      {progress},
      {payload: projectId}: PayloadAction<string>,
    ) => {
      delete progress[projectId];
    },
    alignmentFailed: (
      {alignmentErrors},
      {payload}: PayloadAction<{projectId: string; errorCode: ErrorCode}>,
    ) => {
      alignmentErrors[payload.projectId] = payload.errorCode;
    },
  },
  extraReducers: builder =>
    builder.addCase(
      projectRemoved,
      ({alignmentErrors}, {payload: projectId}) => {
        delete alignmentErrors[projectId];
      },
    ),
});

export const {progressChanged, progressEnded, alignmentFailed} =
  stitchingSlice.actions;

/** Undefined unless the engine is working on the project; a queued stitch has none. */
export const selectStitchProgress = (
  state: RootState,
  projectId: string,
): StitchProgress | undefined => state.stitching.progress[projectId];

export const selectAlignmentError = (
  state: RootState,
  projectId: string,
): ErrorCode | undefined => state.stitching.alignmentErrors[projectId];
