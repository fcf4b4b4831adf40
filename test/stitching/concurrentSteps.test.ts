import {runConcurrentSteps} from '../../services/stitching/concurrentSteps';
import {runRequest} from '../../services/stitching/context';
import {settlePromises} from '../support/projects';
import {createTestServices} from '../support/testApp';

const createContext = () => {
  const {files, stitcher} = createTestServices();
  stitcher.holdRequests('buildModel');
  return {files, stitcher, onProgress: jest.fn()};
};

const HELD_STEP = {
  cost: 1,
  run: context => runRequest(context, 'buildModel', {}),
};

const buildReportingStep = (cost, progress) => ({
  cost,
  run: async ({onProgress}) => onProgress(progress),
});

test('no more steps run at a time than allowed', async () => {
  const context = createContext();

  runConcurrentSteps(context, Array(3).fill(HELD_STEP), 2);
  await settlePromises();

  expect(context.stitcher.requests).toHaveLength(2);
});

test('progress is weighted by cost and names the stage of the slowest step', async () => {
  const context = createContext();
  const steps = [
    buildReportingStep(3, {stage: 'seaming', fraction: 0.25}),
    buildReportingStep(1, {stage: 'saving', fraction: 0.75}),
  ];

  await runConcurrentSteps(context, steps, 2);

  expect(context.onProgress).toHaveBeenLastCalledWith({
    stage: 'seaming',
    fraction: 0.375,
  });
});

test('a failure cancels the other steps and is the error reported', async () => {
  const context = createContext();
  const failingStep = {cost: 1, run: () => Promise.reject(new Error('failed'))};

  await expect(
    runConcurrentSteps(context, [HELD_STEP, failingStep], 2),
  ).rejects.toThrow('failed');

  expect(context.stitcher.requests).toMatchObject([{state: 'cancelled'}]);
});
