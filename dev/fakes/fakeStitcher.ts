import {AppError, type ErrorCode} from '../../domain/errors';
import type {
  EngineStage,
  RequestType,
  Task,
} from '../../services/engine/protocol';
import type {Stitcher} from '../../services/stitcher';
import type {EngineHandlers} from './fakeEngineHandlers';

const STAGES: Partial<Record<RequestType, EngineStage[]>> = {
  registerFrames: ['reading', 'matching', 'aligning'],
  buildModel: ['fusing', 'seaming'],
  renderPanorama: ['blending', 'saving'],
};

export interface FakeRequest {
  type: RequestType;
  params: unknown;
  state: 'running' | 'paused' | 'cancelled' | 'finished';
}

export interface FakeStitcher extends Stitcher {
  /** Replace one to change a request's result. */
  handlers: EngineHandlers;
  /** Requests of these types fail with the given code. */
  failures: Partial<Record<RequestType, ErrorCode>>;
  requests: FakeRequest[];
  /** Stops requests of `type` after their first progress report, until they are released or cancelled. */
  holdRequests(type: RequestType): void;
  releaseRequests(): void;
}

export const createFakeStitcher = (handlers: EngineHandlers): FakeStitcher => {
  const heldTypes = new Set<RequestType>();
  const waitingRequests: (() => void)[] = [];
  const wakeRequests = (): void =>
    waitingRequests.splice(0).forEach(wakeRequest => wakeRequest());

  const checkInterruption = async (request: FakeRequest): Promise<void> => {
    while (
      request.state === 'paused' ||
      (request.state === 'running' && heldTypes.has(request.type))
    ) {
      await new Promise<void>(resolve => waitingRequests.push(resolve));
    }
    if (request.state === 'cancelled') {
      throw new AppError('cancelled', `${request.type} was cancelled`);
    }
  };

  const createControls = (
    request: FakeRequest,
  ): Omit<Task<never>, 'result'> => {
    const changeState = (state: FakeRequest['state']): void => {
      if (request.state === 'running' || request.state === 'paused') {
        request.state = state;
        wakeRequests();
      }
    };
    return {
      pause: () => changeState('paused'),
      resume: () => changeState('running'),
      cancel: () => changeState('cancelled'),
    };
  };

  const stitcher: FakeStitcher = {
    handlers,
    failures: {},
    requests: [],
    holdRequests: type => heldTypes.add(type),
    releaseRequests: () => {
      heldTypes.clear();
      wakeRequests();
    },
    startRequest: (type, params, onProgress) => {
      const request: FakeRequest = {type, params, state: 'running'};
      stitcher.requests.push(request);

      const runRequest = async () => {
        const stages = STAGES[type] ?? ['reading'];
        // Like the engine, it reports nothing before `startRequest` has returned.
        await Promise.resolve();
        for (const [index, stage] of stages.entries()) {
          onProgress?.({stage, fraction: (index + 0.5) / stages.length});
          await checkInterruption(request);
        }
        request.state = 'finished';
        const failureCode = stitcher.failures[type];
        if (failureCode) {
          throw new AppError(failureCode, `${type} was told to fail`);
        }
        return stitcher.handlers[type](params);
      };

      return {...createControls(request), result: runRequest()};
    },
  };
  return stitcher;
};
