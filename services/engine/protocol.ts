import type {ErrorDescription} from '../../domain/errors';
import type {CompositingRequests} from './compositingRequests';
import type {FileRequests} from './fileRequests';
import type {RegistrationRequests} from './registrationRequests';

/**
 * The engine's requests by type. Paths are relative to the app's data directory
 * unless they are absolute. The engine creates missing parent directories.
 */
export type EngineRequests = FileRequests &
  RegistrationRequests &
  CompositingRequests;

export type RequestType = keyof EngineRequests;
export type RequestParams<Type extends RequestType> =
  EngineRequests[Type]['params'];
export type RequestResult<Type extends RequestType> =
  EngineRequests[Type]['result'];

export type EngineStage =
  | 'reading'
  | 'matching'
  | 'aligning'
  | 'fusing'
  | 'seaming'
  | 'blending'
  | 'saving';

export interface EngineProgress {
  stage: EngineStage;
  /** Share of the whole request that is done, 0–1; it never decreases. */
  fraction: number;
}

export type EngineResponse<Result> =
  | {result: Result}
  | {error: ErrorDescription};

export interface Task<Result> {
  /** After `cancel`, settles once the work has stopped and its temporary files are removed. */
  result: Promise<Result>;
  pause(): void;
  resume(): void;
  cancel(): void;
}

/** Carries `{type, params}` to the engine and its `EngineResponse` back, both as JSON. */
export interface EngineTransport {
  startRequest(
    requestJson: string,
    onProgress: (progress: EngineProgress) => void,
  ): Task<string>;
}
