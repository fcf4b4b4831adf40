import {spawn} from 'node:child_process';
import readline from 'node:readline';
import type {EngineTransport} from '../../services/engine/protocol';
import {createHostClient} from '../hostProtocol';
import {ENGINE_HOST_PATH} from './paths';

export interface EngineProcess extends EngineTransport {
  /** Cancels the running requests and resolves once the process has ended. */
  stop(): Promise<void>;
  /** Ends the process at once, as the system would. */
  kill(): Promise<void>;
}

/** Starts the engine, which must be built, as a child process. */
export const startEngineProcess = (dataDirectory: string): EngineProcess => {
  const child = spawn(ENGINE_HOST_PATH, [dataDirectory], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const client = createHostClient(input =>
    child.stdin.write(`${JSON.stringify(input)}\n`),
  );
  readline
    .createInterface({input: child.stdout})
    .on('line', line => client.receiveOutput(JSON.parse(line)));
  child.stdin.on('error', error =>
    client.disconnect(`engine input failed: ${error.message}`),
  );

  const exit = new Promise<void>(resolve => {
    child.on('close', (exitCode, signal) => {
      client.disconnect(`engine process ended with ${signal ?? exitCode}`);
      resolve();
    });
  });

  return {
    startRequest: client.startRequest,
    stop: () => {
      child.stdin.end();
      return exit;
    },
    kill: () => {
      child.kill('SIGKILL');
      return exit;
    },
  };
};
