import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import type {SharedValue} from 'react-native-reanimated';
import {useTranslate} from '../../../helpers/locale';
import type {Reading} from '../../../store/capture/captureSession';
import {messages} from '../messages';
import type {OverlayLayout} from './layout';
import {findPendingDotAt, getSceneCamera, type Dot} from './scene';

const TAP_RADIUS = 36;

interface RigTapTargetProps {
  dots: Dot[];
  nextTargetId: string | null;
  layout: OverlayLayout;
  reading: SharedValue<Reading>;
  onMarkTarget: (targetId: string) => void;
}

/** Marks the dot under a tap. With a screen reader, it marks the next one. */
export const RigTapTarget: FC<RigTapTargetProps> = ({
  dots,
  nextTargetId,
  layout,
  reading,
  onMarkTarget,
}) => {
  const translate = useTranslate(messages);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .withTestId('rig-tap')
    .onStart(point => {
      const camera = getSceneCamera(reading.get(), layout);
      const dot = findPendingDotAt(dots, camera, point, TAP_RADIUS);
      if (dot) {
        onMarkTarget(dot.targetId);
      }
    });
  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        role="button"
        accessibilityLabel={translate('markNext')}
        accessibilityActions={[{name: 'activate'}]}
        onAccessibilityAction={() => nextTargetId && onMarkTarget(nextTargetId)}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
};
