import {useEffect, useMemo, useState} from 'react';
import {
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {getCrop, getCropLimits} from '../../domain/editor/crop';
import type {
  PanoramaEdit,
  PanoramaGeometry,
  PlaneRect,
} from '../../domain/panorama';

const RECT_ANIMATION = {duration: 350, easing: Easing.inOut(Easing.cubic)};

/** What the screen shows at this frame. Gestures write to it, and tell the draft when they end. */
export interface LiveEdit {
  /** Its own `crop` is not kept current. */
  edit: SharedValue<PanoramaEdit>;
  crop: SharedValue<PlaneRect>;
  /** The area that the stage shows, and that the crop stays within. */
  limits: SharedValue<PlaneRect>;
}

const useAnimatedRect = ({
  left,
  top,
  width,
  height,
}: PlaneRect): SharedValue<PlaneRect> => {
  const rect = useSharedValue({left, top, width, height});
  useEffect(() => {
    rect.set(withTiming({left, top, width, height}, RECT_ANIMATION));
  }, [height, left, rect, top, width]);
  return rect;
};

/** Follows `draftEdit`, animating the crop and the framing. */
export const useLiveEdit = (
  draftEdit: PanoramaEdit,
  source: PanoramaGeometry,
): LiveEdit => {
  const edit = useSharedValue(draftEdit);
  const {horizonDeg, pitchDeg, headingDeg, corners} = draftEdit;
  // A new crop alone must not undo a drag of the ruler or a corner that is under way.
  useEffect(
    () => edit.set({horizonDeg, pitchDeg, headingDeg, corners, crop: null}),
    [corners, edit, headingDeg, horizonDeg, pitchDeg],
  );
  const crop = useAnimatedRect(getCrop(draftEdit, source));
  const limits = useAnimatedRect(
    useMemo(() => getCropLimits(draftEdit, source), [draftEdit, source]),
  );
  return useMemo(() => ({edit, crop, limits}), [crop, edit, limits]);
};

/** Renders the component again whenever `value` changes, for a readout of a gesture. */
export const useReadout = <Value>(
  value: DerivedValue<Value>,
  initialValue: Value,
): Value => {
  const [readout, setReadout] = useState(initialValue);
  useAnimatedReaction(
    () => value.get(),
    current => scheduleOnRN(setReadout, current),
  );
  return readout;
};
