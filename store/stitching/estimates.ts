import type {ExportPreset} from '../../domain/presets';
import {
  getEncoding,
  getRequiredBytes,
  type FrameGroup,
  type StitchOptions,
} from '../../domain/stitching';
import type {OutputEstimate} from '../../services/engine/compositingRequests';
import {planRender, selectView} from '../../services/stitching/pipeline';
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

export type EstimateOptions = Pick<
  StitchOptions,
  'projection' | 'autoCrop' | 'scalesToFit'
>;

/** Predicts what a stitch would produce, without waiting for the queue. */
export const estimateStitch =
  (
    groups: FrameGroup[],
    options: EstimateOptions,
    preset: ExportPreset,
  ): AppThunk<CancellableTask<StitchEstimate>> =>
  (_dispatch, _getState, {files, stitcher}) => {
    const control = createTaskControl(stitcher);
    const estimateGroups = async (): Promise<StitchEstimate> => {
      const outputs: OutputEstimate[] = [];
      for (const group of groups) {
        const view = await selectView(control, group, options);
        const plan = await planRender(
          control,
          view,
          getEncoding(preset),
          options.scalesToFit,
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
