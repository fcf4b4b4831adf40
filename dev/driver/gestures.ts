import type {Point} from '../../domain/geometry';
import type {Phone} from './phone';

const MOVE_STEP_COUNT = 6;

/** Longer than the time over which a gesture's velocity is measured. */
const REST_TIME_MS = 200;

/** Puts a finger down at `from` and moves it to `to`, where it stays until `liftFinger`. */
export const dragFinger = async (
  {page}: Phone,
  from: Point,
  to: Point,
): Promise<void> => {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, {steps: MOVE_STEP_COUNT});
};

/** The finger rests first, so that nothing is flung. */
export const liftFinger = async ({page}: Phone): Promise<void> => {
  await page.waitForTimeout(REST_TIME_MS);
  await page.mouse.up();
};

/** Returns a point of the control with this label, by fractions of its width and height. */
export const getControlPoint = async (
  {page}: Phone,
  label: string,
  fractions: Point = {x: 0.5, y: 0.5},
): Promise<Point> => {
  const box = await page
    .getByLabel(label, {exact: true})
    .filter({visible: true})
    .first()
    .boundingBox();
  if (!box) {
    throw new Error(`the control "${label}" has no bounding box`);
  }
  return {
    x: box.x + fractions.x * box.width,
    y: box.y + fractions.y * box.height,
  };
};
