import {useMemo} from 'react';
import {useSkiaImage} from '../../components/skia/useSkiaImage';
import {useTask, type TaskState} from '../../helpers/useTask';
import type {ProgressListener} from '../../services/stitching/context';
import {
  renderPreview,
  type PreviewExposure,
  type PreviewModel,
} from '../../store/editor/previews';
import {useAppDispatch} from '../../store/hooks';
import type {LoadedPreview} from './EditedPicture';

/** Renders the unedited panorama into a texture. A null `model` waits. */
export const usePreview = (
  model: PreviewModel | null,
  exposure: PreviewExposure,
): TaskState<LoadedPreview> => {
  const dispatch = useAppDispatch();
  const startRender = useMemo(
    () =>
      model &&
      ((onProgress: ProgressListener) =>
        dispatch(renderPreview(model, exposure, onProgress))),
    [dispatch, exposure, model],
  );
  const task = useTask(startRender);
  const {image, hasFailed} = useSkiaImage(task.result?.path ?? null);
  const result = useMemo(
    () => task.result && image && {...task.result, image},
    [image, task.result],
  );
  return {
    ...task,
    result,
    errorCode: hasFailed ? 'damagedFile' : task.errorCode,
  };
};
