import {
  Fill,
  FilterMode,
  Group,
  MipmapMode,
  Rect,
  Shader,
  type SkImage,
  type Uniforms,
} from '@shopify/react-native-skia';
import {memo, useMemo, type FC} from 'react';
import {useDerivedValue, type DerivedValue} from 'react-native-reanimated';
import {RetainedImageShader} from '../../components/skia/RetainedImageShader';
import {invertMatrix, transposeMatrix, type Matrix3} from '../../domain/matrix';
import type {TilePyramid} from '../../domain/panorama';
import {getTileQuad} from '../../domain/viewer/tiles';
import {STAGE_COLOR} from '../../helpers/theme';
import type {LoadedTile} from './tileCache';
import {getBaseUniforms, getTileUniforms, TILE_SHADER} from './tileShader';

const BILINEAR = {filter: FilterMode.Linear, mipmap: MipmapMode.None};
const TRILINEAR = {filter: FilterMode.Linear, mipmap: MipmapMode.Linear};

const Tile = memo<{pyramid: TilePyramid; tile: LoadedTile}>(
  ({pyramid, tile: {address, image}}) => {
    const {quadToWorld, rect} = getTileQuad(pyramid, address);
    const uniforms = {
      ...getTileUniforms(pyramid, address),
      localToWorld: transposeMatrix(quadToWorld),
    };
    return (
      <Group matrix={quadToWorld} antiAlias={false}>
        <Rect
          x={rect.left}
          y={rect.top}
          width={rect.width}
          height={rect.height}>
          <Shader source={TILE_SHADER} uniforms={uniforms}>
            <RetainedImageShader
              image={image}
              tx="clamp"
              ty="clamp"
              sampling={BILINEAR}
            />
          </Shader>
        </Rect>
      </Group>
    );
  },
);

interface PanoramaDrawingProps {
  pyramid: TilePyramid;
  baseImage: SkImage;
  /** In draw order. */
  tiles: LoadedTile[];
  /** From a world direction to the canvas. */
  viewMatrix: DerivedValue<Matrix3>;
}

/**
 * The base image with the detail tiles over it. Each tile is a fixed quad in
 * the world, so a frame changes one matrix however many tiles there are.
 */
export const PanoramaDrawing: FC<PanoramaDrawingProps> = ({
  pyramid,
  baseImage,
  tiles,
  viewMatrix,
}) => {
  const {wraps} = pyramid.geometry;
  const fixedUniforms = useMemo(() => getBaseUniforms(pyramid), [pyramid]);
  const baseUniforms = useDerivedValue<Uniforms>(() => ({
    ...fixedUniforms,
    localToWorld: transposeMatrix(invertMatrix(viewMatrix.get())),
  }));
  return (
    <>
      <Fill color={STAGE_COLOR} />
      <Fill>
        <Shader source={TILE_SHADER} uniforms={baseUniforms}>
          {/* The GPU would take the smallest mipmap along the wrap, and a full turn is never minified. */}
          <RetainedImageShader
            image={baseImage}
            tx={wraps ? 'repeat' : 'clamp'}
            ty="clamp"
            sampling={wraps ? BILINEAR : TRILINEAR}
          />
        </Shader>
      </Fill>
      <Group matrix={viewMatrix}>
        {tiles.map(tile => (
          <Tile key={tile.path} pyramid={pyramid} tile={tile} />
        ))}
      </Group>
    </>
  );
};
