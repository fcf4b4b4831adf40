import type {Server} from 'node:http';
import {WebSocketServer, type WebSocket} from 'ws';
import type {Task} from '../../services/engine/protocol';
import type {HostInput, HostOutput} from '../hostProtocol';
import {startEngineProcess, type EngineProcess} from '../node/engineProcess';
import {checkRequestPaths, isOwnOrigin} from './confinement';

const relayRequests = (socket: WebSocket, engine: EngineProcess): void => {
  const tasks = new Map<number, Task<string>>();
  const sendOutput = (output: HostOutput): void =>
    socket.send(JSON.stringify(output));

  const runRequest = async (
    id: number,
    request: {params: unknown},
  ): Promise<string> => {
    checkRequestPaths(request.params);
    const task = engine.startRequest(JSON.stringify(request), progress =>
      sendOutput({id, progress}),
    );
    tasks.set(id, task);
    return task.result.finally(() => tasks.delete(id));
  };

  socket.on('message', async data => {
    const input: HostInput = JSON.parse(String(data));
    if ('command' in input) {
      tasks.get(input.id)?.[input.command]();
      return;
    }
    const response = await runRequest(input.id, input.request).catch(
      ({message}: Error) =>
        JSON.stringify({error: {code: 'invalidRequest', message}}),
    );
    sendOutput({id: input.id, response});
  });
};

/**
 * Gives each page its own engine process. Closing or reloading the page kills
 * it, as the system would kill the app. Returns a function that kills them all.
 */
export const serveEngine = (
  server: Server,
  dataDirectory: string,
): (() => Promise<void>) => {
  const engines = new Set<EngineProcess>();
  const socketServer = new WebSocketServer({
    server,
    path: '/engine',
    verifyClient: ({req}: {req: Parameters<typeof isOwnOrigin>[0]}) =>
      isOwnOrigin(req),
  });
  socketServer.on('connection', socket => {
    const engine = startEngineProcess(dataDirectory);
    engines.add(engine);
    relayRequests(socket, engine);
    socket.on('close', () => engine.kill().then(() => engines.delete(engine)));
  });
  return async () => {
    await Promise.all([...engines].map(engine => engine.kill()));
  };
};
