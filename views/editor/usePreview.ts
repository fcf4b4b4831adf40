import {useMemo} from 'react';
import {loadSkiaImage, releaseSkiaImage} from '../../components/skia/images';
import {useServices} from '../../helpers/services';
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
  const {files} = useServices();
  const startRender = useMemo(
    () =>
      model &&
      ((onProgress: ProgressListener) => {
        const readImage = (path: string) => loadSkiaImage(files, path);
        const {result, cancel} = dispatch(
          renderPreview(model, exposure, readImage, onProgress),
        );
        return {
          result,
          cancel: () => {
            cancel();
            result.then(
              ({image}) => releaseSkiaImage(image),
              () => {},
            );
          },
        };
      }),
    [dispatch, exposure, files, model],
  );
  return useTask(startRender);
};
