import './support/mockLibraries';
import {
  chooseEngineLimits,
  createEngineTransport,
} from '../../platform/engineTransport';
import {createStitcher} from '../../services/stitcher';
import {engine} from './support/nitroMock';

const MEGABYTE = 2 ** 20;

const startRequest = (response, onProgress) => {
  const nativeTask = {
    waitForResponse: async () => JSON.stringify(response),
    pause: jest.fn(),
    resume: jest.fn(),
    cancel: jest.fn(),
  };
  engine.startRequest.mockReturnValue(nativeTask);
  return {
    nativeTask,
    task: createStitcher(createEngineTransport()).startRequest(
      'buildModel',
      {},
      onProgress,
    ),
  };
};

test.each([
  [8, 1024, 3, 256],
  [6, 3072, 6, 512],
  [8, 16384, 8, 1024],
  [0, 3072, 1, 512],
])(
  '%i processors and %i MB give %i threads and %i MB',
  (processorCount, totalMb, threadCount, budgetMb) => {
    expect(chooseEngineLimits(processorCount, totalMb * MEGABYTE)).toEqual({
      threadCount,
      memoryBudgetBytes: budgetMb * MEGABYTE,
    });
  },
);

test('an engine error arrives with its code', async () => {
  const {task} = startRequest({
    error: {code: 'noOverlap', message: 'no pair matches'},
  });

  await expect(task.result).rejects.toMatchObject({code: 'noOverlap'});
});

test('progress arrives as a stage and a fraction', () => {
  const onProgress = jest.fn();
  startRequest({result: {}}, onProgress);

  engine.startRequest.mock.calls[0][1]('blending', 0.5);

  expect(onProgress).toHaveBeenCalledWith({stage: 'blending', fraction: 0.5});
});

test.each(['pause', 'resume', 'cancel'])(
  '%s is called on the native task',
  method => {
    const {task, nativeTask} = startRequest({result: {}});

    task[method]();

    // A Nitro method throws unless `this` is its object.
    expect(nativeTask[method].mock.contexts).toEqual([nativeTask]);
  },
);
