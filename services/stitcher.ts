import {AppError} from '../domain/errors';
import type {
  EngineProgress,
  EngineResponse,
  EngineTransport,
  RequestParams,
  RequestResult,
  RequestType,
  Task,
} from './engine/protocol';

export interface Stitcher {
  /** The task's result rejects with an `AppError`. */
  startRequest<Type extends RequestType>(
    type: Type,
    params: RequestParams<Type>,
    onProgress?: (progress: EngineProgress) => void,
  ): Task<RequestResult<Type>>;
}

export const parseResponse = <Result>(responseJson: string): Result => {
  const response: EngineResponse<Result> = JSON.parse(responseJson);
  if ('error' in response) {
    throw new AppError(response.error.code, response.error.message);
  }
  return response.result;
};

export const createStitcher = (transport: EngineTransport): Stitcher => ({
  startRequest: (type, params, onProgress = () => {}) => {
    const task = transport.startRequest(
      JSON.stringify({type, params}),
      onProgress,
    );
    return {
      ...task,
      result: task.result.then(parseResponse<RequestResult<typeof type>>),
    };
  },
});
