import {processUniforms, Skia} from '@shopify/react-native-skia';
import {compileShader} from '../../components/skia/compileShader';
import {mapSceneToOutput} from '../../domain/editor/editMapping';
import {getScaleMatrix} from '../../domain/matrix';
import {convertDirectionToPlane} from '../../domain/projection';
import {
  EDIT_SHADER,
  getEditUniforms,
  getImageUniforms,
} from '../../views/editor/editShader';
import vectors from '../fixtures/edit-vectors.json';
import {readChannel} from '../support/skia';
import {buildGeometry} from '../viewer/builders';

const PIXELS_PER_UNIT = 1000;

/** Large enough that no vector falls outside the image. */
const IMAGE_BOUNDS = {left: -4, top: -4, width: 8, height: 8};

/** Takes the place of the image, and is white only within 0.5 px of `expected`; on the CPU, atan is off by 0.1 px. */
const PROBE_SHADER = compileShader(`
uniform float2 expected;
half4 main(float2 pixel) { return half4(half3(step(distance(pixel, expected), 0.5)), 1); }
`);

/** Draws the output point into a single pixel, and returns whether the shader sampled `direction` for it. */
const isDirectionSampled = (
  {projection, uneditedBounds, edit},
  {point, direction},
) => {
  const geometry = buildGeometry({
    projection,
    bounds: IMAGE_BOUNDS,
    widthPx: 8 * PIXELS_PER_UNIT,
  });
  const viewMatrix = getScaleMatrix(1, {x: 0.5 - point.x, y: 0.5 - point.y});
  const uniforms = {
    ...getImageUniforms(geometry, Infinity),
    ...getEditUniforms(uneditedBounds, edit, viewMatrix),
  };
  const {x, y} = convertDirectionToPlane(projection, direction);
  const probe = PROBE_SHADER.makeShader([
    (x + 4) * PIXELS_PER_UNIT,
    (y + 4) * PIXELS_PER_UNIT,
  ]);
  const paint = Skia.Paint();
  paint.setShader(
    EDIT_SHADER.makeShaderWithChildren(processUniforms(EDIT_SHADER, uniforms), [
      probe,
    ]),
  );
  const surface = Skia.Surface.Make(1, 1);
  surface.getCanvas().drawPaint(paint);
  return readChannel(surface.makeImageSnapshot())[0] === 255;
};

describe.each(vectors)('$name', vector => {
  test('the shader samples the directions of the shared vectors', () => {
    expect(
      vector.samples.filter(sample => !isDirectionSampled(vector, sample)),
    ).toEqual([]);
  });

  test('the directions of the shared vectors map back to their points', () => {
    const source = {
      projection: vector.projection,
      bounds: vector.uneditedBounds,
    };

    expect(
      vector.samples.map(({direction}) =>
        mapSceneToOutput(source, vector.edit, direction),
      ),
    ).toEqual(
      vector.samples.map(({point}) => ({
        x: expect.closeTo(point.x, 6),
        y: expect.closeTo(point.y, 6),
      })),
    );
  });
});
