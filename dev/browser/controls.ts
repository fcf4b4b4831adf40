import type {ErrorCode} from '../../domain/errors';
import type {CameraStatus} from '../../services/cameraEngine';
import type {RequestType} from '../../services/engine/protocol';
import type {PermissionStatus} from '../../services/permissions';
import type {DeviceProfileName} from '../fakes/deviceProfiles';
import type {SceneName} from '../simulation/scenes';
import type {Observable} from './observable';

/** The conditions of the simulated phone, set from the panel or by a browser flow. */
export interface Controls {
  scene: SceneName | 'custom';
  deviceProfile: DeviceProfileName;
  locale: string;
  /** Aims at each target of a capture in turn. */
  followsTargets: boolean;
  /** Each applies to one photo and then turns itself off. */
  driftsInNextPhoto: boolean;
  blursNextPhoto: boolean;
  /** The delivered photo's side over the requested one's. */
  deliveredScale: number;
  /** A photo at this bias waits until the value changes. */
  heldEvBias: number | null;
  isLensCovered: boolean;
  cameraStatus: CameraStatus;
  isMotionAvailable: boolean;
  /** Withholds pose samples, which also stops the clock of a capture's messages. */
  isMotionHeld: boolean;
  cameraPermission: PermissionStatus;
  photosPermission: PermissionStatus;
  locationPermission: PermissionStatus;
  /** Null reports the disk's real free space. */
  freeBytes: number | null;
  isInForeground: boolean;
  isScreenReaderOn: boolean;
  /** Requests of this type fail with this code. */
  engineFailure: {type: RequestType; code: ErrorCode} | null;
  /** Requests of this type pause once they have passed this progress, until it is unset. */
  engineHold: {type: RequestType; fraction: number} | null;
}

export type ObservableControls = Observable<Controls>;

export const DEFAULT_CONTROLS: Controls = {
  scene: 'fishermans_bastion',
  deviceProfile: 'threeLenses',
  locale: 'en-US',
  followsTargets: false,
  driftsInNextPhoto: false,
  blursNextPhoto: false,
  deliveredScale: 1,
  heldEvBias: null,
  isLensCovered: false,
  cameraStatus: 'ready',
  isMotionAvailable: true,
  isMotionHeld: false,
  cameraPermission: 'granted',
  photosPermission: 'granted',
  locationPermission: 'undetermined',
  freeBytes: null,
  isInForeground: true,
  isScreenReaderOn: false,
  engineFailure: null,
  engineHold: null,
};
