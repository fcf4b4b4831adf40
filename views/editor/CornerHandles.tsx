import {Circle, Fill, Group, Path, Points} from '@shopify/react-native-skia';
import type {FC} from 'react';
import {useDerivedValue, type DerivedValue} from 'react-native-reanimated';
import {getCornerPositions, type HandleDrag} from '../../domain/editor/handles';
import {clampNumber, type Point} from '../../domain/geometry';
import {
  getScaleMatrix,
  multiplyMatrices,
  type Matrix3,
} from '../../domain/matrix';
import type {PanoramaEdit} from '../../domain/panorama';
import type {Viewport} from '../../domain/rect';
import {STAGE_COLOR, THEMES} from '../../helpers/theme';
import {EditedPicture, type LoadedPreview} from './EditedPicture';

const {accent: ACCENT, onOverlay: WHITE} = THEMES.dark.colors;
const HANDLE_DIAMETER = 20;
const LOUPE_RADIUS = 48;
const LOUPE_ZOOM = 2;

/** From the handle to the middle of the loupe, which the finger must not cover. */
const LOUPE_DISTANCE = 88;
const LOUPE_CLIP = {
  rect: {
    x: -LOUPE_RADIUS,
    y: -LOUPE_RADIUS,
    width: 2 * LOUPE_RADIUS,
    height: 2 * LOUPE_RADIUS,
  },
  rx: LOUPE_RADIUS,
  ry: LOUPE_RADIUS,
};
const CROSSHAIR_PATH = 'M-9 0H9M0 -9V9';

const closePolygon = (points: Point[]): Point[] => {
  'worklet';
  return [...points, points[0]];
};

/** Puts the loupe above the handle, or beside it where there is no room. */
const getLoupeCenter = (handle: Point, viewport: Viewport): Point => {
  'worklet';
  const margin = LOUPE_RADIUS + 4;
  const fitsAbove = handle.y - LOUPE_DISTANCE >= margin;
  const inward = handle.x < viewport.width / 2 ? 1 : -1;
  const x = fitsAbove ? handle.x : handle.x + inward * LOUPE_DISTANCE;
  return {
    x: clampNumber(x, margin, viewport.width - margin),
    y: Math.max(handle.y - LOUPE_DISTANCE, margin),
  };
};

interface CornerHandlesProps {
  preview: LoadedPreview;
  edit: DerivedValue<PanoramaEdit>;
  viewMatrix: DerivedValue<Matrix3>;
  handleDrag: DerivedValue<HandleDrag | null>;
  viewport: Viewport;
}

/** The four handles, their outline, and a loupe on the one being dragged. */
export const CornerHandles: FC<CornerHandlesProps> = ({
  preview,
  edit,
  viewMatrix,
  handleDrag,
  viewport,
}) => {
  const {source} = preview;
  const positions = useDerivedValue(() =>
    getCornerPositions(source, edit.get().corners, viewMatrix.get()),
  );
  const outline = useDerivedValue(() => closePolygon(positions.get()));
  const draggedPosition = useDerivedValue(() => {
    const handle = handleDrag.get();
    return handle?.kind === 'corner' ? positions.get()[handle.index] : null;
  });
  const loupeTransform = useDerivedValue(() => {
    const position = draggedPosition.get();
    const {x, y} = position
      ? getLoupeCenter(position, viewport)
      : {x: -2 * LOUPE_RADIUS, y: -2 * LOUPE_RADIUS};
    return [{translateX: x}, {translateY: y}];
  });
  const loupeMatrix = useDerivedValue(() => {
    const {x, y} = draggedPosition.get() ?? {x: 0, y: 0};
    return multiplyMatrices(
      getScaleMatrix(LOUPE_ZOOM, {x: -LOUPE_ZOOM * x, y: -LOUPE_ZOOM * y}),
      viewMatrix.get(),
    );
  });
  const loupeOutline = useDerivedValue(() =>
    closePolygon(
      getCornerPositions(source, edit.get().corners, loupeMatrix.get()),
    ),
  );

  return (
    <>
      <Group style="stroke" strokeCap="round">
        <Points
          points={outline}
          mode="polygon"
          strokeWidth={1.5}
          color={ACCENT}
        />
        <Points
          points={positions}
          mode="points"
          strokeWidth={HANDLE_DIAMETER}
          color={WHITE}
        />
        <Points
          points={positions}
          mode="points"
          strokeWidth={HANDLE_DIAMETER - 6}
          color={ACCENT}
        />
      </Group>
      <Group transform={loupeTransform}>
        <Group clip={LOUPE_CLIP}>
          <Fill color={STAGE_COLOR} />
          <EditedPicture
            preview={preview}
            edit={edit}
            viewMatrix={loupeMatrix}
          />
          <Points
            points={loupeOutline}
            mode="polygon"
            style="stroke"
            strokeWidth={1}
            color={ACCENT}
          />
        </Group>
        <Group style="stroke">
          <Path path={CROSSHAIR_PATH} strokeWidth={1.5} color={WHITE} />
          <Circle
            cx={0}
            cy={0}
            r={LOUPE_RADIUS}
            strokeWidth={2}
            color={WHITE}
          />
        </Group>
      </Group>
    </>
  );
};
