import {useMemo} from 'react';
import {Gesture, type ComposedGesture} from 'react-native-gesture-handler';
import {
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {dragCrop} from '../../domain/editor/crop';
import {dragCorner} from '../../domain/editor/edit';
import {
  findHandleDrag,
  type HandleDrag,
  type Tool,
} from '../../domain/editor/handles';
import type {Point} from '../../domain/geometry';
import type {Matrix3} from '../../domain/matrix';
import type {PanoramaGeometry} from '../../domain/panorama';
import type {Viewport} from '../../domain/rect';
import {
  FITTED_VIEW,
  getFlatViewMatrix,
  moveFlatView,
  type FlatLayout,
} from '../../domain/viewer/flatView';
import type {GestureStep} from '../../domain/viewer/sphereView';
import {DURATIONS_MS} from '../../helpers/theme';
import type {EditDraft} from './useEditDraft';
import type {LiveEdit} from './useLiveEdit';

/** Points around the picture, which keep its handles off the screen's edge. */
const STAGE_MARGIN = 24;
const MAX_ZOOM = 6;
const DOUBLE_TAP_ZOOM = 3;
const MAX_TAP_DISTANCE = 20;
const HOLD_DURATION_MS = 300;

interface StageGestureOptions extends Pick<EditDraft, 'adjust' | 'setCrop'> {
  live: LiveEdit;
  source: PanoramaGeometry;
  viewport: Viewport;
  tool: Tool;
  /** Called when a press and hold on the picture starts and ends. */
  onHoldChange: (isHeld: boolean) => void;
}

interface StageGestures {
  gesture: ComposedGesture;
  /** From the output plane to the stage. */
  viewMatrix: DerivedValue<Matrix3>;
  /** The handle under the finger. */
  handleDrag: DerivedValue<HandleDrag | null>;
}

/** One finger drags a handle, or else the picture; two fingers pan and zoom, and so does a double tap. */
export const useStageGestures = ({
  live,
  source,
  viewport,
  tool,
  adjust,
  setCrop,
  onHoldChange,
}: StageGestureOptions): StageGestures => {
  const view = useSharedValue(FITTED_VIEW);
  const handleDrag = useSharedValue<HandleDrag | null>(null);
  const layout = useDerivedValue(
    (): FlatLayout => ({
      content: live.limits.get(),
      viewport,
      margin: STAGE_MARGIN,
      maxZoom: MAX_ZOOM,
    }),
  );
  const viewMatrix = useDerivedValue(() =>
    getFlatViewMatrix(view.get(), layout.get()),
  );

  const gesture = useMemo(() => {
    const moveView = (step: GestureStep): void => {
      'worklet';
      view.set(moveFlatView(view.get(), step, layout.get()));
    };
    const moveHandle = (handle: HandleDrag, touch: Point): void => {
      'worklet';
      const scale = viewMatrix.get()[0];
      const offset = {
        x: (touch.x - handle.touch.x) / scale,
        y: (touch.y - handle.touch.y) / scale,
      };
      if (handle.kind === 'crop') {
        live.crop.set(
          dragCrop(handle.crop, handle.edges, offset, live.limits.get()),
        );
      } else {
        live.edit.set({
          ...live.edit.get(),
          corners: dragCorner(
            handle.corners,
            handle.index,
            offset,
            source.bounds,
          ),
        });
      }
    };
    const commitHandle = (): void => {
      'worklet';
      const handle = handleDrag.get();
      if (handle?.kind === 'crop') {
        scheduleOnRN(setCrop, live.crop.get());
      } else if (handle) {
        scheduleOnRN(adjust, {corners: live.edit.get().corners});
      }
      handleDrag.set(null);
    };

    const drag = Gesture.Pan()
      .withTestId('editor-drag')
      .minDistance(2)
      .averageTouches(true)
      .onBegin(({x, y}) =>
        handleDrag.set(
          findHandleDrag(
            {x, y},
            {
              tool,
              source,
              viewMatrix: viewMatrix.get(),
              crop: live.crop.get(),
              corners: live.edit.get().corners,
            },
          ),
        ),
      )
      .onChange(({x, y, changeX, changeY, numberOfPointers}) => {
        const handle = handleDrag.get();
        if (!handle) {
          moveView({
            from: {x: x - changeX, y: y - changeY},
            to: {x, y},
            scale: 1,
          });
        } else if (numberOfPointers > 1) {
          commitHandle();
        } else {
          moveHandle(handle, {x, y});
        }
      })
      .onEnd(commitHandle)
      .onFinalize(() => handleDrag.set(null));
    const pinch = Gesture.Pinch()
      .withTestId('editor-pinch')
      .onChange(({focalX, focalY, scaleChange}) => {
        const focus = {x: focalX, y: focalY};
        moveView({from: focus, to: focus, scale: scaleChange});
      });
    const doubleTap = Gesture.Tap()
      .withTestId('editor-double-tap')
      .numberOfTaps(2)
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart(({x, y}) => {
        const scale = view.get().zoom > 1 ? 0 : DOUBLE_TAP_ZOOM;
        const step = {from: {x, y}, to: {x, y}, scale};
        const zoomedView = moveFlatView(view.get(), step, layout.get());
        view.set(withTiming(zoomedView, {duration: DURATIONS_MS.fade}));
      });
    const hold = Gesture.LongPress()
      .withTestId('editor-hold')
      .minDuration(HOLD_DURATION_MS)
      .runOnJS(true)
      .onStart(() => onHoldChange(true))
      .onEnd(() => onHoldChange(false));
    return Gesture.Simultaneous(drag, pinch, doubleTap, hold);
  }, [
    adjust,
    handleDrag,
    layout,
    live,
    onHoldChange,
    setCrop,
    source,
    tool,
    view,
    viewMatrix,
  ]);

  return {gesture, viewMatrix, handleDrag};
};
