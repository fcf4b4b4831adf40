import {useCallback, useEffect, useState} from 'react';
import {useServices} from '../../helpers/services';

const FADE_DELAY_MS = 3000;

export interface FadingControls {
  areVisible: boolean;
  toggleControls(): void;
  /** Shows the controls and restarts the delay. */
  showControls(): void;
}

/** The controls fade after a delay, except for the user of a screen reader. */
export const useFadingControls = (): FadingControls => {
  const {device} = useServices();
  // Each showing is a new object, which restarts the timer.
  const [showing, setShowing] = useState<object | null>({});

  useEffect(() => {
    if (!showing) {
      return;
    }
    const timer = setTimeout(async () => {
      if (!(await device.isScreenReaderEnabled())) {
        setShowing(current => (current === showing ? null : current));
      }
    }, FADE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [device, showing]);

  return {
    areVisible: showing !== null,
    toggleControls: useCallback(
      () => setShowing(current => (current ? null : {})),
      [],
    ),
    showControls: useCallback(() => setShowing({}), []),
  };
};
