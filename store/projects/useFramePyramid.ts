import {useEffect, useState} from 'react';
import type {TilePyramid} from '../../domain/panorama';
import {TEMPORARY_DIRECTORY} from '../../services/files';
import type {CancellableTask} from '../../services/stitching/taskControl';
import {useAppDispatch} from '../hooks';
import type {AppThunk} from '../types';
import {createId} from './documents';

/** `cancel` also removes the finished tiles. */
const buildTemporaryPyramid =
  (path: string): AppThunk<CancellableTask<TilePyramid>> =>
  (_dispatch, _getState, {files, stitcher}) => {
    const outputDirectory = `${TEMPORARY_DIRECTORY}/frame-${createId()}`;
    const task = stitcher.startRequest('buildTilePyramid', {
      path,
      outputDirectory,
    });
    return {
      result: task.result,
      cancel: () => {
        task.cancel();
        Promise.allSettled([task.result])
          .then(() => files.remove(outputDirectory))
          .catch(console.warn);
      },
    };
  };

/** Returns the tiles of a frame in any format and size; null while they are built, and if the file is unreadable. */
export const useFramePyramid = (path: string): TilePyramid | null => {
  const dispatch = useAppDispatch();
  const [built, setBuilt] = useState<{
    path: string;
    pyramid: TilePyramid;
  } | null>(null);
  useEffect(() => {
    let isCurrent = true;
    const task = dispatch(buildTemporaryPyramid(path));
    task.result.then(
      // A frame is flat even if its proportions suggest a panorama.
      pyramid =>
        isCurrent &&
        setBuilt({
          path,
          pyramid: {
            ...pyramid,
            geometry: {...pyramid.geometry, projection: 'planar', wraps: false},
          },
        }),
      () => {},
    );
    return () => {
      isCurrent = false;
      setBuilt(null);
      task.cancel();
    };
  }, [dispatch, path]);
  return built?.path === path ? built.pyramid : null;
};
