import {invertMatrix, transformPoint, transformRect} from '../../domain/matrix';
import {
  FITTED_VIEW,
  getFlatViewMatrix,
  moveFlatView,
} from '../../domain/viewer/flatView';

const LAYOUT = {
  content: {left: -2, top: -1, width: 4, height: 2},
  viewport: {width: 400, height: 200},
  margin: 0,
  maxZoom: 8,
};
const getScreenRect = view =>
  transformRect(getFlatViewMatrix(view, LAYOUT), LAYOUT.content);

test('a flat picture opens whole', () => {
  expect(getScreenRect(FITTED_VIEW)).toEqual({
    left: 0,
    top: 0,
    width: 400,
    height: 200,
  });
});

test('a pinch keeps the point between the fingers in place', () => {
  const focus = {x: 300, y: 50};
  const touched = transformPoint(
    invertMatrix(getFlatViewMatrix(FITTED_VIEW, LAYOUT)),
    focus,
  );

  const view = moveFlatView(
    FITTED_VIEW,
    {from: focus, to: focus, scale: 3},
    LAYOUT,
  );

  expect(transformPoint(getFlatViewMatrix(view, LAYOUT), touched)).toEqual({
    x: expect.closeTo(300),
    y: expect.closeTo(50),
  });
});

test('a drag stops at the edge of the picture', () => {
  const step = {from: {x: 0, y: 0}, to: {x: 5000, y: 5000}, scale: 1};

  const view = moveFlatView({...FITTED_VIEW, zoom: 2}, step, LAYOUT);

  expect(getScreenRect(view)).toMatchObject({left: 0, top: 0});
});
