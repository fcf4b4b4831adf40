import {AppError} from '../../domain/errors';
import type {EngineTransport} from '../../services/engine/protocol';
import type {Stitcher} from '../../services/stitcher';
import {createHostClient} from '../hostProtocol';
import type {ObservableControls} from './controls';

/** Connects to this page's engine process on the dev server. */
export const connectEngine = (): Promise<EngineTransport> =>
  new Promise((resolve, reject) => {
    const socket = new WebSocket(`ws://${location.host}/engine`);
    const client = createHostClient(input =>
      socket.send(JSON.stringify(input)),
    );
    socket.onmessage = ({data}) => client.receiveOutput(JSON.parse(data));
    socket.onclose = () =>
      client.disconnect('connection to the dev server was closed');
    socket.onerror = () => reject(new Error(`cannot connect to ${socket.url}`));
    socket.onopen = () => resolve(client);
  });

/** Applies the controls `engineFailure` and `engineHold` to the real engine's requests. */
export const addEngineControls = (
  stitcher: Stitcher,
  controls: ObservableControls,
): Stitcher => ({
  startRequest: (type, params, onProgress) => {
    const {engineFailure} = controls.get();
    if (engineFailure?.type === type) {
      const result = Promise.reject(
        new AppError(engineFailure.code, `${type} was told to fail`),
      );
      return {result, pause: () => {}, resume: () => {}, cancel: () => {}};
    }

    // The engine may run on past a pause, so a hold also withholds its progress and its result.
    let hold: Promise<void> | null = null;
    let releaseHold = () => {};
    const task = stitcher.startRequest(type, params, progress => {
      if (hold) {
        return;
      }
      onProgress?.(progress);
      const {engineHold} = controls.get();
      if (
        engineHold?.type === type &&
        progress.fraction >= engineHold.fraction
      ) {
        hold = new Promise(resolve => (releaseHold = resolve));
        task.pause();
      }
    });
    const subscription = controls.subscribe(({engineHold}) => {
      if (hold && !engineHold) {
        hold = null;
        releaseHold();
        task.resume();
      }
    });
    return {
      ...task,
      cancel: () => {
        releaseHold();
        task.cancel();
      },
      result: task.result.finally(() => hold).finally(subscription.remove),
    };
  },
});
