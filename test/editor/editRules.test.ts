import fc from 'fast-check';
import {dragCrop, getCropLimits, measureCrop} from '../../domain/editor/crop';
import {
  dragAngleDeg,
  dragCorner,
  normalizeEdit,
} from '../../domain/editor/edit';
import {getDisplacedCorners} from '../../domain/editor/editMapping';
import {findHandleDrag} from '../../domain/editor/handles';
import {getScaleMatrix} from '../../domain/matrix';
import {NO_EDIT} from '../../domain/panorama';
import {anyNumberBetween} from '../support/arbitraries';
import {ARC_BOUNDS, buildGeometry, SPHERE_BOUNDS} from '../viewer/builders';

const ARC = buildGeometry({bounds: ARC_BOUNDS, widthPx: 1000});
const anyOffset = fc.record({
  x: anyNumberBetween(-3, 3),
  y: anyNumberBetween(-3, 3),
});

describe('the ruler', () => {
  test.each([
    ['rests at zero within the detent', 0, 0.4, 0],
    ['reaches the smallest angle just beyond the detent', 0, 0.6, 0.1],
    ['keeps its angle when a drag starts', -1.4, 0, -1.4],
    ['ends at 45°', 40, 20, 45],
  ])('%s', (_name, startDeg, travelDeg, expectedDeg) => {
    expect(dragAngleDeg(startDeg, travelDeg, 45)).toBe(expectedDeg);
  });
});

describe('the crop', () => {
  test('stays inside its limits and keeps an area, whichever edges are dragged', () => {
    const anyEdges = fc.record({
      left: fc.boolean(),
      top: fc.boolean(),
      right: fc.boolean(),
      bottom: fc.boolean(),
    });

    fc.assert(
      fc.property(anyEdges, anyOffset, (edges, offset) => {
        const crop = dragCrop(
          {left: -0.2, top: -0.1, width: 0.4, height: 0.2},
          edges,
          offset,
          ARC_BOUNDS,
        );

        expect(Math.min(crop.width, crop.height)).toBeGreaterThan(0.02);
        expect(Math.max(-crop.left, crop.left + crop.width)).toBeLessThan(
          0.5 + 1e-9,
        );
        expect(Math.max(-crop.top, crop.top + crop.height)).toBeLessThan(
          0.25 + 1e-9,
        );
      }),
    );
  });

  test('can be widened to content that the horizon angle turned outward', () => {
    expect(
      getCropLimits({...NO_EDIT, horizonDeg: 20}, ARC).height,
    ).toBeGreaterThan(0.8);
  });

  test('never exceeds the sphere', () => {
    expect(
      getCropLimits(
        {...NO_EDIT, horizonDeg: 20, headingDeg: 50},
        buildGeometry(),
      ),
    ).toEqual(SPHERE_BOUNDS);
  });

  test('is measured in pixels of the full resolution and in degrees', () => {
    expect(
      measureCrop({left: 0, top: 0, width: 0.5, height: 0.1}, ARC),
    ).toEqual({
      widthPx: 500,
      heightPx: 100,
      hfovDeg: expect.closeTo(28.65),
      vfovDeg: expect.closeTo(5.73),
    });
  });
});

test('the corners stay convex however far they are dragged', () => {
  fc.assert(
    fc.property(fc.array(anyOffset, {minLength: 4, maxLength: 4}), offsets => {
      const corners = offsets.reduce(
        (moved, offset, index) => dragCorner(moved, index, offset, ARC_BOUNDS),
        NO_EDIT.corners,
      );

      const turns = getDisplacedCorners(ARC_BOUNDS, corners).map(
        (first, index, quad) => {
          const [second, third] = [
            quad[(index + 1) % 4],
            quad[(index + 2) % 4],
          ];
          return (
            (second.x - first.x) * (third.y - second.y) -
            (second.y - first.y) * (third.x - second.x)
          );
        },
      );
      expect(Math.min(...turns)).toBeGreaterThan(0);
    }),
  );
});

test('an edit names the crop that the editor shows', () => {
  expect(normalizeEdit({...NO_EDIT, horizonDeg: 3}, ARC).crop).toEqual(
    ARC_BOUNDS,
  );
});

test('a crop of everything is no edit', () => {
  expect(normalizeEdit({...NO_EDIT, crop: ARC_BOUNDS}, ARC)).toBe(NO_EDIT);
});

describe('a touch', () => {
  // The picture covers 0–400 by 0–200 on the screen.
  const layout = {
    source: ARC,
    viewMatrix: getScaleMatrix(400, {x: 200, y: 100}),
    crop: ARC_BOUNDS,
    corners: NO_EDIT.corners,
  };

  test('on a bracket takes its two edges', () => {
    expect(
      findHandleDrag({x: 410, y: 5}, {...layout, tool: 'horizon'}).edges,
    ).toEqual({left: false, top: true, right: true, bottom: false});
  });

  test('inside the crop moves it in the crop tool only', () => {
    expect(
      findHandleDrag({x: 200, y: 100}, {...layout, tool: 'crop'}).kind,
    ).toBe('crop');
    expect(
      findHandleDrag({x: 200, y: 100}, {...layout, tool: 'horizon'}),
    ).toBeNull();
  });

  test('near a corner handle takes that corner', () => {
    expect(
      findHandleDrag({x: 10, y: 210}, {...layout, tool: 'corners'}),
    ).toMatchObject({kind: 'corner', index: 3});
  });
});
