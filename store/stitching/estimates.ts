import type {ExportPreset} from '../../domain/presets';
import {
  getEncoding,
  getRequiredBytes,
  type FrameGroup,
} from '../../domain/stitching';
import type {OutputEstimate} from '../../services/engine/compositingRequests';
import {
  planGroupRender,
  type PlanOptions,
} from '../../services/stitching/pipeline';
import {
  createTaskControl,
  type CancellableTask,
} from '../../services/stitching/taskControl';
import type {AppThunk} from '../types';

export interface StitchEstimate {
  /** One for each group. */
  outputs: OutputEstimate[];
  /** The free space that the most demanding group needs. */
  requiredBytes: number;
  freeBytes: number;
}

/** Predicts what a stitch would produce, without waiting for the queue. */
export const estimateStitch =
  (
    groups: FrameGroup[],
    options: PlanOptions,
    preset: ExportPreset,
  ): AppThunk<CancellableTask<StitchEstimate>> =>
  (_dispatch, _getState, {files, stitcher}) => {
    const control = createTaskControl(stitcher);
    const estimateGroups = async (): Promise<StitchEstimate> => {
      const outputs: OutputEstimate[] = [];
      for (const group of groups) {
        const plan = await planGroupRender(
          control,
          group,
          options,
          getEncoding(preset),
        );
        outputs.push(plan.estimate);
      }
      return {
        outputs,
        requiredBytes: Math.max(...outputs.map(getRequiredBytes)),
        freeBytes: await files.getFreeBytes(),
      };
    };
    return {result: estimateGroups(), cancel: control.cancel};
  };
