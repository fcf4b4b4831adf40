import {useEffect, useState} from 'react';
import type {ExportPreset} from '../../domain/presets';
import type {FrameGroup} from '../../domain/stitching';
import type {PlanOptions} from '../../services/stitching/pipeline';
import {useAppDispatch} from '../hooks';
import {estimateStitch, type StitchEstimate} from './estimates';

/** Returns null while it is being computed, and if it fails: the stitch itself reports the cause. */
export const useStitchEstimate = (
  groups: FrameGroup[] | undefined,
  {projection, autoCrop, scalesToFit}: PlanOptions,
  preset: ExportPreset,
): StitchEstimate | null => {
  const dispatch = useAppDispatch();
  const [estimate, setEstimate] = useState<StitchEstimate | null>(null);
  useEffect(() => {
    if (groups?.length) {
      let isCurrent = true;
      const task = dispatch(
        estimateStitch(groups, {projection, autoCrop, scalesToFit}, preset),
      );
      task.result.then(
        result => isCurrent && setEstimate(result),
        () => {},
      );
      return () => {
        isCurrent = false;
        task.cancel();
        setEstimate(null);
      };
    }
  }, [autoCrop, dispatch, groups, preset, projection, scalesToFit]);
  return estimate;
};
