import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Hint} from '../../domain/capture/guidance';
import type {Rejection} from '../../domain/capture/verdict';
import type {Quaternion} from '../../domain/geometry';
import {NO_ROTATION} from '../../domain/rotation';
import type {RootState} from '../types';

export type SessionPhase =
  /** The camera or the motion sensor has not delivered yet, or is interrupted. */
  | 'waiting'
  | 'liningUp'
  | 'aiming'
  | 'exposing'
  | 'saving'
  | 'complete'
  /** A `SessionProblem` waits for the user's answer. */
  | 'blocked';

export type SessionProblem =
  | 'motionUnavailable'
  | 'cameraFailed'
  | 'notEnoughStorage'
  | 'saveFailed'
  | 'bracketFailed'
  | 'repeatedRejection';

/** What the capture screen shows. It changes with events, never with each pose sample. */
export interface CaptureSessionState {
  /** Null while no capture screen is open. */
  projectId: string | null;
  phase: SessionPhase;
  problem: SessionProblem | null;
  hint: Hint;
  /** False while the position of the targets around the camera is unknown. */
  isLinedUp: boolean;
  nextTargetId: string | null;
  /** The target that is being shot. */
  lockedTargetId: string | null;
  /** The target to line up with; null at the start of a capture. */
  referenceTargetId: string | null;
  /** Rotates the motion sensor's axes into the grid's. */
  gridRotation: Quaternion;
  /** The exposure of the bracket that is firing. */
  exposureIndex: number | null;
  /** Why the last shot was discarded, while its message shows. */
  rejection: Rejection | null;
  /** Set once the camera has delivered less than the chosen resolution. */
  reducedMegapixels: number | null;
}

const initialState: CaptureSessionState = {
  projectId: null,
  phase: 'waiting',
  problem: null,
  hint: 'aim',
  isLinedUp: false,
  nextTargetId: null,
  lockedTargetId: null,
  referenceTargetId: null,
  gridRotation: NO_ROTATION,
  exposureIndex: null,
  rejection: null,
  reducedMegapixels: null,
};

export const captureSessionSlice = createSlice({
  name: 'captureSession',
  initialState,
  reducers: {
    sessionChanged: (
      session,
      {payload}: PayloadAction<Partial<CaptureSessionState>>,
    ) => {
      Object.assign(session, payload);
    },
    sessionClosed: () => initialState,
  },
});

export const {sessionChanged, sessionClosed} = captureSessionSlice.actions;

export const selectCaptureSession = (state: RootState): CaptureSessionState =>
  state.captureSession;
