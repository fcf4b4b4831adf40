import {useEffect, useLayoutEffect, useState} from 'react';
import {
  releaseSkiaImage,
  retainSkiaImage,
} from '../../../components/skia/images';
import {useServices} from '../../../helpers/services';
import type {CaptureDocument} from '../../../store/capture/captureGrid';
import type {PaintedFrame} from './drawing';
import {FrameTextures} from './frameTextures';
import {getFootprint} from './scene';

/** The middle exposure of each captured target, where it was taken. */
export const usePaintedFrames = ({
  project,
  frames,
  targets,
  captureSettings,
}: CaptureDocument): PaintedFrame[] => {
  const {files} = useServices();
  const [textures] = useState(() => new FrameTextures(files));
  const [paintedFrames, setPaintedFrames] = useState<PaintedFrame[]>([]);
  const isRig = project.mode === 'rig';

  useEffect(() => {
    let isCurrent = true;
    const targetsById = new Map(targets.map(target => [target.id, target]));
    const shownFrames = isRig
      ? []
      : frames.filter(frame => frame.exposureIndex === 0);
    const paths = shownFrames.map(({thumbnailPath}) => thumbnailPath);
    textures.loadTextures(paths, targets.length).then(images => {
      const painted = shownFrames.flatMap(({targetId, thumbnailPath, pose}) => {
        const target = targetsById.get(targetId ?? '');
        const image = images.get(thumbnailPath);
        return target && image
          ? {
              ...getFootprint(target, captureSettings, pose ?? undefined),
              image,
              bounds: {
                x: 0,
                y: 0,
                width: image.width(),
                height: image.height(),
              },
            }
          : [];
      });
      if (isCurrent) {
        setPaintedFrames(painted);
      }
    }, console.warn);
    return () => {
      isCurrent = false;
    };
  }, [captureSettings, frames, isRig, targets, textures]);

  useEffect(
    () => () => {
      textures.loadTextures([], 0);
    },
    [textures],
  );

  // An undone frame is still drawn until the render without it has been committed.
  useLayoutEffect(() => {
    paintedFrames.forEach(({image}) => retainSkiaImage(image));
    return () => paintedFrames.forEach(({image}) => releaseSkiaImage(image));
  }, [paintedFrames]);

  return paintedFrames;
};
