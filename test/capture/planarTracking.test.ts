import {getScenePath} from '../../dev/simulation/scenes';
import {PLANAR_DIRECTIONS} from '../../domain/capture/model';
import {getFacingPose} from '../../domain/capture/planarGrid';
import {getTargetPoint} from '../../domain/capture/targets';
import {startRealEngine} from '../support/realEngine';
import {buildPlanarPlan, MAIN_LENS} from './support/builders';
import {lineUpAt, startSession} from './support/session';

const PREVIEW_FRAME_COUNT = 8;

test.each(PLANAR_DIRECTIONS)(
  "planar direction %s: the engine's tracker leads from the first target to the second",
  async direction => {
    const {simulator} = startRealEngine();
    const plan = buildPlanarPlan({direction});
    const pose = getFacingPose(plan.settings.planarSurface);
    const goal = getTargetPoint(plan.positions[1], plan.settings);
    const capture = await startSession(plan, {startPose: pose});
    await lineUpAt(capture, pose);

    for (let index = 0; index <= PREVIEW_FRAME_COUNT; index += 1) {
      const fraction = index / PREVIEW_FRAME_COUNT;
      const sample = await simulator.runRequest('trackPreviewFrame', {
        scenePath: getScenePath('park'),
        pose,
        hfovDeg: MAIN_LENS.hfovDeg,
        surface: {
          facingPose: pose,
          position: {x: fraction * goal.x, y: fraction * goal.y, z: 0},
        },
        restart: index === 0,
        isLensCovered: false,
      });
      capture.camera.emitTranslation({
        ...sample,
        timestampMs: capture.motion.timeMs,
      });
    }
    await capture.holdAt(pose);

    expect(capture.getDocument().frames).toMatchObject([
      {targetId: 'target-1'},
    ]);
  },
);
