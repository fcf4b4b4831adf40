import type {EngineTransport} from '../../services/engine/protocol';
import {parseResponse} from '../../services/stitcher';
import type {SimulationRequests} from './simulationRequests';

export interface Simulator {
  runRequest<Type extends keyof SimulationRequests>(
    type: Type,
    params: SimulationRequests[Type]['params'],
  ): Promise<SimulationRequests[Type]['result']>;
}

export const createSimulator = (transport: EngineTransport): Simulator => ({
  runRequest: async (type, params) =>
    parseResponse(
      await transport.startRequest(JSON.stringify({type, params}), () => {})
        .result,
    ),
});
