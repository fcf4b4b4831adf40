import {act} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

/** Needs fake timers. Runs the frames and promises of `durationMs`. */
export const advanceTime = (durationMs = 100) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Drags one finger from `from` to `to`, and lifts it at `velocity` in points a second. */
export const dragGesture = async (
  testId,
  from,
  to,
  velocity = {x: 0, y: 0},
) => {
  const start = {
    ...from,
    translationX: 0,
    translationY: 0,
    numberOfPointers: 1,
  };
  const end = {
    ...to,
    translationX: to.x - from.x,
    translationY: to.y - from.y,
    numberOfPointers: 1,
  };
  await act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      {...start, state: State.BEGAN},
      {...start, state: State.ACTIVE},
      {...end, state: State.ACTIVE},
      {...end, state: State.END, velocityX: velocity.x, velocityY: velocity.y},
    ]),
  );
  await advanceTime();
};

export const fireGesture = async (testId, events = []) => {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime();
};
