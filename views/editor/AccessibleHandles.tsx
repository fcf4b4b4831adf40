import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {dragCrop, getCrop, getCropLimits} from '../../domain/editor/crop';
import {dragCorner} from '../../domain/editor/edit';
import type {PanoramaGeometry} from '../../domain/panorama';
import {useFormatters, useTranslate} from '../../helpers/locale';
import {MIN_TOUCH_SIZE} from '../../helpers/theme';
import {messages} from './messages';
import type {EditDraft} from './useEditDraft';

/** One action moves a handle by this fraction of the picture. */
const STEP_FRACTION = 0.02;

const EDGES = ['left', 'top', 'right', 'bottom'] as const;
const CORNERS = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;
const CORNER_ACTIONS = [
  {name: 'moveLeft', x: -1, y: 0},
  {name: 'moveRight', x: 1, y: 0},
  {name: 'moveUp', x: 0, y: -1},
  {name: 'moveDown', x: 0, y: 1},
] as const;

interface AccessibleHandlesProps {
  draft: EditDraft;
  source: PanoramaGeometry;
}

/** Invisible; gives a screen reader each crop edge as a value from 0 % at the left or top to 100 %. */
export const AccessibleCropEdges: FC<AccessibleHandlesProps> = ({
  draft,
  source,
}) => {
  const translate = useTranslate(messages);
  const {formatPercent} = useFormatters();
  const crop = getCrop(draft.edit, source);
  const limits = getCropLimits(draft.edit, source);
  const fractions = {
    left: (crop.left - limits.left) / limits.width,
    top: (crop.top - limits.top) / limits.height,
    right: (crop.left + crop.width - limits.left) / limits.width,
    bottom: (crop.top + crop.height - limits.top) / limits.height,
  };
  return EDGES.map(edge => (
    <View
      key={edge}
      accessible
      role="slider"
      accessibilityLabel={translate(`${edge}Edge`)}
      aria-valuetext={formatPercent(100 * fractions[edge])}
      accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
      onAccessibilityAction={({nativeEvent: {actionName}}) => {
        const step =
          actionName === 'increment' ? STEP_FRACTION : -STEP_FRACTION;
        const offset = {x: step * limits.width, y: step * limits.height};
        draft.setCrop(dragCrop(crop, {[edge]: true}, offset, limits));
      }}
      style={[styles.handle, styles[edge]]}
    />
  ));
};

/** Invisible; gives a screen reader four actions for each corner. */
export const AccessibleCorners: FC<AccessibleHandlesProps> = ({
  draft,
  source: {bounds},
}) => {
  const translate = useTranslate(messages);
  const moveCorner = (cornerIndex: number, actionName: string): void => {
    const action = CORNER_ACTIONS.find(({name}) => name === actionName);
    if (action) {
      const offset = {
        x: action.x * STEP_FRACTION * bounds.width,
        y: action.y * STEP_FRACTION * bounds.height,
      };
      draft.adjust({
        corners: dragCorner(draft.edit.corners, cornerIndex, offset, bounds),
      });
    }
  };
  return CORNERS.map((corner, index) => (
    <View
      key={corner}
      accessible
      role="button"
      accessibilityLabel={translate(`${corner}Corner`)}
      accessibilityActions={CORNER_ACTIONS.map(({name}) => ({
        name,
        label: translate(name),
      }))}
      onAccessibilityAction={({nativeEvent}) =>
        moveCorner(index, nativeEvent.actionName)
      }
      style={[styles.handle, styles[corner]]}
    />
  ));
};

const styles = StyleSheet.create({
  handle: {position: 'absolute', width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE},
  left: {left: 0, top: '45%'},
  top: {left: '45%', top: 0},
  right: {right: 0, top: '45%'},
  bottom: {left: '45%', bottom: 0},
  topLeft: {left: 0, top: 0},
  topRight: {right: 0, top: 0},
  bottomRight: {right: 0, bottom: 0},
  bottomLeft: {left: 0, bottom: 0},
});
