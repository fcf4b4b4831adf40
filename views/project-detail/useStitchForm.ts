import {useState} from 'react';
import type {ExportPreset} from '../../domain/presets';
import type {ProjectDocument} from '../../domain/project';
import {getCurrentAlignment} from '../../domain/projectDocument';
import {
  DEFAULT_STITCH_OPTIONS,
  type FrameGroup,
  type StitchOptions,
} from '../../domain/stitching';
import {useIsInForeground} from '../../helpers/appLifecycle';
import {useIsScreenVisible} from '../../helpers/navigation';
import {useAppSelector} from '../../store/hooks';
import {selectDefaultPreset, selectPreset} from '../../store/presets';
import type {StitchEstimate} from '../../store/stitching/estimates';
import {useStitchEstimate} from '../../store/stitching/useStitchEstimate';

export interface StitchForm {
  options: StitchOptions;
  preset: ExportPreset;
  /** Undefined until the frames are aligned. */
  groups: FrameGroup[] | undefined;
  estimate: StitchEstimate | null;
  changeOptions: (changes: Partial<StitchOptions>) => void;
}

/** The options start as those of the project's last stitch. */
export const useStitchForm = (document: ProjectDocument): StitchForm => {
  const defaultPreset = useAppSelector(selectDefaultPreset);
  const [chosen, setChosen] = useState<StitchOptions>(() => {
    const {
      projection,
      deghost,
      exposureMatch,
      autoCrop,
      scalesToFit,
      presetId,
    } = document.jobs.at(-1) ?? {
      ...DEFAULT_STITCH_OPTIONS,
      presetId: defaultPreset.id,
    };
    return {
      projection,
      deghost,
      exposureMatch,
      autoCrop,
      scalesToFit,
      presetId,
    };
  });
  const preset =
    useAppSelector(state => selectPreset(state, chosen.presetId)) ??
    defaultPreset;
  const groups = getCurrentAlignment(document)?.groups;
  const isProjectionLimited = groups?.some(
    ({projectionLimits}) =>
      chosen.projection && projectionLimits[chosen.projection],
  );
  const options = {
    ...chosen,
    presetId: preset.id,
    projection: isProjectionLimited ? null : chosen.projection,
  };

  // Estimating again on each return picks up the space that the user has freed meanwhile.
  const isInForeground = useIsInForeground();
  const isWatched = useIsScreenVisible() && isInForeground;
  const estimate = useStitchEstimate(
    isWatched ? groups : undefined,
    options,
    preset,
  );

  return {
    options,
    preset,
    groups,
    estimate,
    // Consent to scaling holds for one preset only.
    changeOptions: changes =>
      setChosen({
        ...chosen,
        ...(changes.presetId && {scalesToFit: false}),
        ...changes,
      }),
  };
};
