import {useCallback, useState} from 'react';
import {useWindowDimensions, type LayoutChangeEvent} from 'react-native';
import type {Viewport} from '../../domain/rect';

interface MeasuredViewport {
  /** The window's size until the view has been laid out. */
  viewport: Viewport;
  onLayout: (event: LayoutChangeEvent) => void;
}

export const useViewport = (): MeasuredViewport => {
  const window = useWindowDimensions();
  const [viewport, setViewport] = useState<Viewport>({
    width: window.width,
    height: window.height,
  });
  const onLayout = useCallback(({nativeEvent}: LayoutChangeEvent) => {
    const {width, height} = nativeEvent.layout;
    // A covered screen can report an empty layout.
    if (width > 0 && height > 0) {
      setViewport({width, height});
    }
  }, []);
  return {viewport, onLayout};
};

const MAX_SHORT_WINDOW_HEIGHT = 660;

/** True on the smallest phones and in landscape, where a screen gives up what it can spare. */
export const useIsShortWindow = (): boolean =>
  useWindowDimensions().height < MAX_SHORT_WINDOW_HEIGHT;

export const useIsLandscape = (): boolean => {
  const {width, height} = useWindowDimensions();
  return width > height;
};
