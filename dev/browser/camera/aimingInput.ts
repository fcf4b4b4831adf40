import {movePhone, type ObservablePlacement} from './placement';

const DRAG_DEG_PER_PX = 0.15;
const KEY_STEP_DEG = {normal: 1, withShift: 5};
/** The elements that handle the arrow keys themselves. */
const ARROW_KEY_SELECTOR = 'input:not([type=checkbox]), select';

const KEY_DIRECTIONS: Record<string, [right: number, up: number] | undefined> =
  {
    ArrowLeft: [-1, 0],
    ArrowRight: [1, 0],
    ArrowUp: [0, 1],
    ArrowDown: [0, -1],
  };

export const aimWithKeys = (
  target: Window,
  placement: ObservablePlacement,
): void =>
  target.addEventListener('keydown', event => {
    const direction = KEY_DIRECTIONS[event.key];
    if (direction && !(event.target as Element).matches(ARROW_KEY_SELECTOR)) {
      const stepDeg = event.shiftKey
        ? KEY_STEP_DEG.withShift
        : KEY_STEP_DEG.normal;
      movePhone(placement, direction[0] * stepDeg, direction[1] * stepDeg);
      event.preventDefault();
    }
  });

/** The scene follows the pointer while its main button is down. */
export const aimWithDrag = (
  {
    buttons,
    movementX,
    movementY,
  }: Pick<PointerEvent, 'buttons' | 'movementX' | 'movementY'>,
  placement: ObservablePlacement,
): void => {
  if (buttons === 1) {
    movePhone(
      placement,
      -movementX * DRAG_DEG_PER_PX,
      movementY * DRAG_DEG_PER_PX,
    );
  }
};
