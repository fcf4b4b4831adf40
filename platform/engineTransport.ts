import {getTotalMemorySync} from 'react-native-device-info';
import {clampNumber} from '../domain/geometry';
import {engineFactory, mediaCodecs} from '../modules/cyclora-native/src';
import type {EngineStage, EngineTransport} from '../services/engine/protocol';
import {DATA_DIRECTORY} from './paths';

const MEGABYTE = 2 ** 20;
/** Both systems end an app at about half of the device's memory, and the interface needs its part. */
const MEMORY_SHARE = 1 / 6;
const MIN_BUDGET_BYTES = 256 * MEGABYTE;
const MAX_BUDGET_BYTES = 1024 * MEGABYTE;
const MIN_BYTES_PER_THREAD = 80 * MEGABYTE;

interface EngineLimits {
  threadCount: number;
  memoryBudgetBytes: number;
}

export const chooseEngineLimits = (
  processorCount: number,
  totalMemoryBytes: number,
): EngineLimits => {
  const memoryBudgetBytes = Math.floor(
    clampNumber(
      totalMemoryBytes * MEMORY_SHARE,
      MIN_BUDGET_BYTES,
      MAX_BUDGET_BYTES,
    ),
  );
  const maxThreadCount = Math.floor(memoryBudgetBytes / MIN_BYTES_PER_THREAD);
  return {
    threadCount: clampNumber(processorCount, 1, maxThreadCount),
    memoryBudgetBytes,
  };
};

export const createEngineTransport = (): EngineTransport => {
  const engine = engineFactory.createEngine(
    {
      dataDirectory: DATA_DIRECTORY,
      ...chooseEngineLimits(engineFactory.processorCount, getTotalMemorySync()),
    },
    mediaCodecs,
  );
  return {
    startRequest: (requestJson, onProgress) => {
      const task = engine.startRequest(requestJson, (stage, fraction) =>
        onProgress({stage: stage as EngineStage, fraction}),
      );
      return {
        result: task.waitForResponse(),
        pause: () => task.pause(),
        resume: () => task.resume(),
        cancel: () => task.cancel(),
      };
    },
  };
};
