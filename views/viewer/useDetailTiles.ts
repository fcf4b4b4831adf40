import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {PixelRatio} from 'react-native';
import {
  useAnimatedReaction,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {Matrix3} from '../../domain/matrix';
import type {TilePyramid} from '../../domain/panorama';
import type {Viewport} from '../../domain/rect';
import {selectTiles} from '../../domain/viewer/tileSelection';
import {useIsScreenVisible} from '../../helpers/navigation';
import {useServices} from '../../helpers/services';
import {createTileCache, type LoadedTile} from './tileCache';

const SELECTION_INTERVAL_MS = 120;

/** Follows the view with the tiles that make it sharp. A covered screen holds none. */
export const useDetailTiles = (
  pyramid: TilePyramid,
  viewMatrix: DerivedValue<Matrix3>,
  viewport: Viewport,
): LoadedTile[] => {
  const {files} = useServices();
  const isVisible = useIsScreenVisible();
  const [tiles, setTiles] = useState<LoadedTile[]>([]);
  const cache = useMemo(
    () => createTileCache(files, pyramid, setTiles),
    [files, pyramid],
  );

  const isSelectionScheduled = useSharedValue(false);
  const updateTiles = useRef<(() => void) | null>(null);
  const scheduleSelection = useCallback(() => {
    setTimeout(() => {
      isSelectionScheduled.set(false);
      updateTiles.current?.();
    }, SELECTION_INTERVAL_MS);
  }, [isSelectionScheduled]);

  useAnimatedReaction(
    () => viewMatrix.get(),
    () => {
      if (!isSelectionScheduled.get()) {
        isSelectionScheduled.set(true);
        scheduleOnRN(scheduleSelection);
      }
    },
  );

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    const pixelRatio = PixelRatio.get();
    updateTiles.current = () =>
      cache.requestTiles(
        selectTiles(pyramid, {
          viewMatrix: viewMatrix.get(),
          viewport,
          pixelRatio,
        }),
      );
    scheduleSelection();
    return () => {
      updateTiles.current = null;
    };
  }, [cache, isVisible, pyramid, scheduleSelection, viewMatrix, viewport]);

  useEffect(() => () => cache.requestTiles([]), [cache, isVisible]);

  return tiles;
};
