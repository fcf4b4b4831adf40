import {Canvas, type SkImage} from '@shopify/react-native-skia';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {scheduleOnUI} from 'react-native-worklets';
import type {TilePyramid} from '../../domain/panorama';
import {getViewportCenter, type Viewport} from '../../domain/rect';
import {useTranslate} from '../../helpers/locale';
import type {Camera} from './camera';
import {messages} from './messages';
import {PanoramaDrawing} from './PanoramaDrawing';
import {StatusBarScrim} from './StatusBarScrim';
import {useDetailTiles} from './useDetailTiles';
import {useViewGestures} from './useViewGestures';

/** What a screen reader's actions do: the picture moves by these fractions of the viewport, or grows by `scale`. */
const VIEW_ACTIONS = [
  {name: 'lookLeft', x: 0.5, y: 0, scale: 1},
  {name: 'lookRight', x: -0.5, y: 0, scale: 1},
  {name: 'lookUp', x: 0, y: 0.25, scale: 1},
  {name: 'lookDown', x: 0, y: -0.25, scale: 1},
  {name: 'zoomIn', x: 0, y: 0, scale: 1.5},
  {name: 'zoomOut', x: 0, y: 0, scale: 1 / 1.5},
] as const;

export interface StageProps {
  pyramid: TilePyramid;
  baseImage: SkImage;
  viewport: Viewport;
  /** The height of the status bar, if the stage reaches under it. */
  topInset?: number;
  onTap: () => void;
}

/** The picture and the gestures that move it. */
export const PanoramaStage: FC<StageProps & {camera: Camera}> = ({
  pyramid,
  baseImage,
  viewport,
  topInset = 0,
  onTap,
  camera,
}) => {
  const translate = useTranslate(messages);
  const tiles = useDetailTiles(pyramid, camera.viewMatrix, viewport);
  const gesture = useViewGestures(camera, onTap);

  const runAction = (actionName: string): void => {
    const action = VIEW_ACTIONS.find(({name}) => name === actionName);
    if (action) {
      const from = getViewportCenter(viewport);
      const to = {
        x: from.x + action.x * viewport.width,
        y: from.y + action.y * viewport.height,
      };
      scheduleOnUI(camera.moveView, {from, to, scale: action.scale});
    }
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        accessibilityLabel={translate('panorama')}
        accessibilityActions={VIEW_ACTIONS.map(({name}) => ({
          name,
          label: translate(name),
        }))}
        onAccessibilityAction={({nativeEvent}) =>
          runAction(nativeEvent.actionName)
        }
        style={StyleSheet.absoluteFill}>
        <Canvas colorSpace="srgb" style={styles.canvas}>
          <PanoramaDrawing
            pyramid={pyramid}
            baseImage={baseImage}
            tiles={tiles}
            viewMatrix={camera.viewMatrix}
          />
          <StatusBarScrim width={viewport.width} topInset={topInset} />
        </Canvas>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({canvas: {flex: 1}});
