import type {
  EngineProgress,
  EngineTransport,
} from '../services/engine/protocol';

/** A line of input to `dev/engine/host/main.cpp`. */
export type HostInput =
  | {id: number; request: {type: string; params: unknown}}
  | {id: number; command: 'pause' | 'resume' | 'cancel'};

export type HostOutput =
  | {id: number; progress: EngineProgress}
  | {id: number; response: string};

export interface HostClient extends EngineTransport {
  receiveOutput(output: HostOutput): void;
  /** Fails the running requests and all later ones. */
  disconnect(reason: string): void;
}

interface PendingRequest {
  onProgress: (progress: EngineProgress) => void;
  resolve: (responseJson: string) => void;
}

/** Speaks the host's protocol over any channel: a pipe in Node, a WebSocket in the browser. */
export const createHostClient = (
  sendInput: (input: HostInput) => void,
): HostClient => {
  const pendingRequests = new Map<number, PendingRequest>();
  let nextId = 1;
  let failureJson: string | null = null;

  return {
    startRequest: (requestJson, onProgress) => {
      const id = nextId++;
      const result = new Promise<string>(resolve => {
        if (failureJson) {
          resolve(failureJson);
          return;
        }
        pendingRequests.set(id, {onProgress, resolve});
        sendInput({id, request: JSON.parse(requestJson)});
      });
      const sendCommand = (command: 'pause' | 'resume' | 'cancel'): void => {
        if (pendingRequests.has(id)) {
          sendInput({id, command});
        }
      };
      return {
        result,
        pause: () => sendCommand('pause'),
        resume: () => sendCommand('resume'),
        cancel: () => sendCommand('cancel'),
      };
    },
    receiveOutput: output => {
      const request = pendingRequests.get(output.id);
      if ('progress' in output) {
        request?.onProgress(output.progress);
      } else {
        pendingRequests.delete(output.id);
        request?.resolve(output.response);
      }
    },
    disconnect: reason => {
      const responseJson = JSON.stringify({
        error: {code: 'internal', message: reason},
      });
      failureJson = responseJson;
      pendingRequests.forEach(({resolve}) => resolve(responseJson));
      pendingRequests.clear();
    },
  };
};
